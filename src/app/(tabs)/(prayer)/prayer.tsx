export { PrayerScreen as default } from '@/features/prayer/prayer-screen';
