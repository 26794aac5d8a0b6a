export { KhatmScreen as default } from '@/features/khatm/khatm-screen';
