import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Direction } from '@/domain/language';

export type ChromeLook = Readonly<{ background: string; isDark: boolean; language: string; direction: Direction }>;

/** Makes what lies around and behind the app match it. */
export function matchSystemChrome({ background }: ChromeLook): void {
  void setBackgroundColorAsync(background);
}
