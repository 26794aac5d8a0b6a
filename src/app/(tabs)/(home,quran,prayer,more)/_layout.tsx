export { ScreenStack as default } from '@/features/shell/screen-stack';

export const unstable_settings = {
  anchor: 'index',
  quran: { anchor: 'quran' },
  prayer: { anchor: 'prayer' },
  more: { anchor: 'more' },
};
