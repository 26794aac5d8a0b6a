import { useAtom } from 'jotai';
import type { PrayerSettings } from '@/domain/prayer/settings';
import { prayerSettingsAtom } from '@/services/prayer/settings';

export function usePrayerSettings(): [PrayerSettings, (change: Partial<PrayerSettings>) => void] {
  const [settings, setSettings] = useAtom(prayerSettingsAtom);
  return [settings, (change) => setSettings((current) => ({ ...current, ...change }))];
}
