export { PrayerSettingsScreen as default } from '@/features/prayer/prayer-settings-screen';
