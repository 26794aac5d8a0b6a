import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { catalogueAtom, refreshCatalogue } from '@/services/audio/catalogue';
import { connectionAtom, startDownloads } from '@/services/audio/download-queue';

/** Resumes the queue, and fetches a first catalogue so that the reciters are listed offline too. */
export function DownloadsRunner(): ReactNode {
  const isOnline = useAtomValue(connectionAtom) !== 'offline';
  const hasCatalogue = useAtomValue(catalogueAtom).length > 0;
  useEffect(() => void startDownloads(), []);
  useEffect(() => {
    if (isOnline && !hasCatalogue) void refreshCatalogue();
  }, [isOnline, hasCatalogue]);
  return null;
}
