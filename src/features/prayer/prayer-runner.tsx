import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { notifications } from '@/device/notifications';
import { MINUTE_MS } from '@/domain/prayer/day';
import { spokenLanguageAtom } from '@/services/messages';
import { refreshPlace } from '@/services/prayer/locate';
import { placeAtom } from '@/services/prayer/place';
import { prayerSettingsAtom } from '@/services/prayer/settings';
import { reminderPermissionAtom } from '@/services/reminders/permission';
import { rescheduleOrTell } from '@/services/reminders/scheduler';
import { dailyRemindersAtom, prayerRemindersAtom } from '@/services/reminders/wishes';
import { store } from '@/services/store';

/** For an app that stays open through a journey, or for days. */
const CHECK_MS = 15 * MINUTE_MS;

const INPUTS = [
  placeAtom,
  prayerSettingsAtom,
  prayerRemindersAtom,
  dailyRemindersAtom,
  reminderPermissionAtom,
  spokenLanguageAtom,
];

function catchUp(): void {
  rescheduleOrTell();
  if (AppState.currentState !== 'background') void refreshPlace();
}

/** Keeps the place and the reminders up to date, and opens what a tapped reminder points to. */
export function PrayerRunner(): ReactNode {
  useEffect(() => {
    const stops = [
      ...INPUTS.map((input) => store.sub(input, rescheduleOrTell)),
      notifications.onTap((link) => router.navigate(link)),
    ];
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const timer = setInterval(catchUp, CHECK_MS);
    catchUp();
    return () => {
      for (const stop of stops) stop();
      foreground?.remove();
      clearInterval(timer);
    };
  }, []);
  return null;
}
