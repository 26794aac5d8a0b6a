export { IndexScreen as default } from '@/features/quran-index/index-screen';
