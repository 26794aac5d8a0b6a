import type { ExpoConfig } from 'expo/config';

const ID = 'app.offlinequran.reader';
const [GREEN, PAPER, NIGHT] = ['#14594A', '#FAF6EA', '#0C100F'];
const MOTION_USE = 'The motion sensors turn the Qibla compass and tell when the phone is tilted.';
const PHOTOS_USE = 'Wallpapers that you choose are added to your photos.';
const icon = (name: string): string => `./assets/content/icons/${name}.png`;

const config: ExpoConfig = {
  name: 'Quran Reader',
  slug: 'offline-quran-reader',
  version: '0.1.0',
  scheme: 'quranreader',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: ID,
    adaptiveIcon: { foregroundImage: icon('adaptive'), monochromeImage: icon('monochrome'), backgroundColor: GREEN },
    permissions: [
      // Without these two, expo-notifications silently sets alarms that may come an hour late.
      'android.permission.USE_EXACT_ALARM',
      'android.permission.SCHEDULE_EXACT_ALARM',
      // Without this, expo-sensors reads the compass only five times a second.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    // First in the list, so that it runs after the plugins whose work it trims.
    './plugins/with-local-data-only.cjs',
    './plugins/with-unplug-event.cjs',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'ar', 'ur', 'id'] }],
    [
      'expo-splash-screen',
      { image: icon('splash'), imageWidth: 160, backgroundColor: PAPER, dark: { backgroundColor: NIGHT } },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location gives your prayer times and the Qibla. It never leaves this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // It shares this key with expo-sensors, and would remove it.
        motionUsagePermission: MOTION_USE,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USE }],
    [
      'expo-media-library',
      {
        // Never asked for, but the App Store refuses a build that links the module's reading code without it.
        photosPermission: PHOTOS_USE,
        savePhotosPermission: PHOTOS_USE,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: icon('notification'), color: GREEN }],
    'expo-background-task',
    'expo-sqlite',
  ],
};

export default config;
