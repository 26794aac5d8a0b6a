export { MonthScreen as default } from '@/features/prayer/month-screen';
