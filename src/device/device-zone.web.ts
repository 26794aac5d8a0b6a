import type { deviceZone as native } from './device-zone';

// Not expo-localization, which sets up several `Intl` formatters before it answers.
export const deviceZone: typeof native = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
