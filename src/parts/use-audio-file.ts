import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import type { AudioFile } from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { audioFileAtom } from '@/services/audio/audio-files';
import { connectionAtom, startDownloads } from '@/services/audio/download-queue';
import { stateText } from '@/services/audio/download-wording';

/** One surah's download, undefined if there is none, and its state in words. */
export function useAudioFile(reciterId: string, surahId: SurahNumber): { file?: AudioFile; state: string } {
  useEffect(() => void startDownloads(), []);
  const file = useAtomValue(useMemo(() => audioFileAtom(reciterId, surahId), [reciterId, surahId]));
  return { file, state: stateText(file, useAtomValue(connectionAtom)) };
}
