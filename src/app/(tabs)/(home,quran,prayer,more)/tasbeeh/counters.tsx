export { CountersScreen as default } from '@/features/tasbeeh/counters-screen';
