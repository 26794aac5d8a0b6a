import { useEffect } from 'react';
import { offlineCache } from '@/device/offline-cache';

export function OfflineRunner(): null {
  useEffect(() => void offlineCache.prepare(), []);
  return null;
}
