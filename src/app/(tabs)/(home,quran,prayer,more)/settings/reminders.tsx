export { ScheduledScreen as default } from '@/features/prayer/scheduled-screen';
