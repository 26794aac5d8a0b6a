import { recordingFiles, type Received, type Watch } from '@/device/recording-files';
import { untilAborted } from '@/device/until-aborted';
import { shortfallBytes, type DownloadError } from '@/domain/audio/download';
import { errorForStatus, type Answer } from './audio-source';
import { lookUpRecording, type TimedRecording } from './catalogue';
import { eraseSurah, recordingName, sealSurah, type SurahKey } from './stored-surahs';

const STALL_SECONDS = 30;

type Attempt = Readonly<{
  signal: AbortSignal;
  /** What other downloads under way have yet to write. */
  reservedBytes: () => number;
  onProgress: (progress: number) => void;
}>;

/** Downloads, giving up on a link that falls silent or a body that runs past its size. */
async function receive(key: SurahKey, recording: TimedRecording, { signal, onProgress }: Watch): Promise<Received> {
  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  let [receivedBytes, silentSeconds] = [0, 0];
  // Counted in ticks, so that time for which the app was suspended is not taken for silence.
  const ticker = setInterval(() => ++silentSeconds >= STALL_SECONDS && stop(), 1000);
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();
  try {
    return await recordingFiles.download(recording.uri, recordingName(key), {
      signal: transfer.signal,
      onProgress: (bytes) => {
        [receivedBytes, silentSeconds] = [bytes, 0];
        if (bytes > recording.sizeBytes) stop();
        else if (!transfer.signal.aborted) onProgress(bytes);
      },
    });
  } catch (error) {
    if (receivedBytes > recording.sizeBytes) return { sizeBytes: receivedBytes, md5: null };
    throw error;
  } finally {
    clearInterval(ticker);
    signal.removeEventListener('abort', stop);
  }
}

async function store(key: SurahKey, { signal, reservedBytes, onProgress }: Attempt): Promise<Answer<number>> {
  const { value: recording, error } = await untilAborted(lookUpRecording(key.reciterId, key.surahId), signal);
  if (!recording) return { error };
  const { sizeBytes, md5 } = recording;
  if (shortfallBytes(sizeBytes + reservedBytes(), await recordingFiles.freeBytes())) return { error: 'no-space' };

  const received = await receive(key, recording, { signal, onProgress: (bytes) => onProgress(bytes / sizeBytes) });
  if ('refusedWith' in received) return { error: errorForStatus(received.refusedWith) };
  if (received.sizeBytes !== sizeBytes || received.md5 !== md5) return { error: 'damaged' };
  await sealSurah(key, recording);
  return { value: sizeBytes };
}

const causeOf = (error: unknown): DownloadError => (/ENOSPC|quota|space/i.test(String(error)) ? 'no-space' : 'network');

/** One attempt, which gives the size stored. It leaves a checked and sealed surah on disk, or nothing. */
export async function fetchSurah(key: SurahKey, attempt: Attempt): Promise<Answer<number>> {
  const answer = await store(key, attempt).catch((error: unknown): Answer<number> => ({ error: causeOf(error) }));
  // A part that cannot be deleted now has no seal, and goes with the next start's sweep.
  if (answer.error) await eraseSurah(key).catch(console.warn);
  return answer;
}
