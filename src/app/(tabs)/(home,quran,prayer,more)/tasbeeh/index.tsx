export { TasbeehScreen as default } from '@/features/tasbeeh/tasbeeh-screen';
