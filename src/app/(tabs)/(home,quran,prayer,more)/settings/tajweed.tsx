export { TajweedScreen as default } from '@/features/tajweed/tajweed-screen';
