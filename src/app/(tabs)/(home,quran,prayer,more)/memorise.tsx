export { MemoriseScreen as default } from '@/features/revision/memorise-screen';
