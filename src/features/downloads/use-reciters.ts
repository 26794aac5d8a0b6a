import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import type { ListedReciter } from '@/domain/audio/catalogue';
import { refreshCatalogue } from '@/services/audio/catalogue';
import { startDownloads } from '@/services/audio/download-queue';
import { recitersAtom } from '@/services/audio/reciters';

/** The reciters as last known, brought up to date if the backend answers. */
export function useReciters(): ListedReciter[] {
  useEffect(() => {
    void refreshCatalogue();
    void startDownloads();
  }, []);
  return useAtomValue(recitersAtom);
}
