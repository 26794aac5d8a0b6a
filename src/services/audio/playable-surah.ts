import { network } from '@/device/network';
import { recordingFiles, type OpenFile } from '@/device/recording-files';
import { audioFileId, isDownloaded } from '@/domain/audio/download';
import type { AyahTiming } from '@/domain/audio/timings';
import type { SurahNumber } from '@/domain/quran/ayah';
import { store } from '../store';
import { findAudioFile, recheckDisk } from './audio-files';
import { catalogueAtom, catalogueStateAtom, lookUpRecording } from './catalogue';
import { readSeal, recordingName, type SurahKey } from './stored-surahs';

/** Call `release` once the player has let go of `uri`. */
export type PlayableSurah = OpenFile & Readonly<{ timings: readonly AyahTiming[]; isStored: boolean }>;

/** `unreachable` is a device that is online while the backend fails to answer, or to answer sensibly. */
export type UnplayableReason = 'offline' | 'unreachable' | 'not-on-server' | 'no-recitation';

async function findStored(key: SurahKey): Promise<PlayableSurah | undefined> {
  const [seal, file] = await Promise.all([
    readSeal(key),
    recordingFiles.open(recordingName(key)).catch(() => undefined),
  ]);
  if (seal && file) return { ...file, timings: seal.timings, isStored: true };
  file?.release();
  const listed = findAudioFile(audioFileId(key.reciterId, key.surahId));
  if (isDownloaded(listed)) await recheckDisk(key.reciterId);
  return undefined;
}

/**
 * The stored file, else the stream, else why there is neither. A surah still being downloaded is streamed.
 * A stored one needs neither the database nor the network. `reciterId` is undefined when there is no reciter.
 */
export async function findPlayableSurah(
  reciterId: string | undefined,
  surahId: SurahNumber,
): Promise<PlayableSurah | Readonly<{ reason: UnplayableReason }>> {
  // A browser that denies the app its storage can still stream.
  const stored = reciterId && (await findStored({ reciterId, surahId }).catch(console.warn));
  if (stored) return stored;
  if ((await network.connection()) === 'offline') return { reason: 'offline' };
  if (!reciterId) return { reason: store.get(catalogueStateAtom) === 'unreachable' ? 'unreachable' : 'no-recitation' };

  const { value, error } = await lookUpRecording(reciterId, surahId);
  if (value) return { uri: value.uri, timings: value.timings, isStored: false, release: () => {} };
  if (error !== 'missing') return { reason: 'unreachable' };
  return { reason: store.get(catalogueAtom).length > 0 ? 'not-on-server' : 'no-recitation' };
}
