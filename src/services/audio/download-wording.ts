import { t } from '@lingui/core/macro';
import { mayRunOn, MEGABYTE, type AudioFile, type Connection, type DownloadError } from '@/domain/audio/download';
import { currentLocale } from '../locale';

// These read the language as they are called, so a component that shows them also uses `useLingui`.

/** Such as "0.2 MB", "118 MB" or "1.7 GB". */
export function formatSize(bytes: number): string {
  const { formatNumber } = currentLocale();
  const megabytes = bytes === 0 ? 0 : Math.max(0.1, bytes / MEGABYTE);
  if (megabytes >= 999.5) {
    const size = formatNumber(megabytes / 1000, { maximumFractionDigits: 1 });
    return t`${size} GB`;
  }
  const size = formatNumber(megabytes, { maximumFractionDigits: megabytes < 100 ? 1 : 0 });
  return t`${size} MB`;
}

function failureText(error: DownloadError = 'network'): string {
  return {
    missing: t`Unavailable: the server does not have this surah`,
    refused: t`Failed: the server refused the download`,
    network: t`Failed: the connection was lost`,
    damaged: t`Failed: the file arrived damaged`,
    'no-space': t`Failed: not enough free space`,
  }[error];
}

function waitingText(connection: Connection): string {
  return connection === 'offline' ? t`Queued until you are online` : t`Queued until you are on Wi-Fi`;
}

export function stateText(file: AudioFile | undefined, connection: Connection): string {
  switch (file?.state) {
    case undefined:
      return t`Not downloaded`;
    case 'queued':
      return mayRunOn(connection, file) ? t`Queued` : waitingText(connection);
    case 'downloading': {
      const percent = currentLocale().formatNumber(file.progress ?? 0, { style: 'percent' });
      return t`Downloading ${percent}`;
    }
    case 'downloaded':
      return t`Downloaded`;
    case 'failed':
      return file.willRetry ? t`Failed. Trying again…` : failureText(file.error);
  }
}
