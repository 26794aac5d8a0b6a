import { useLingui } from '@lingui/react/macro';
import { useCallback, useState, type ReactNode } from 'react';
import { SPARE_BYTES } from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { formatSize } from '@/services/audio/download-wording';
import { enqueueDownloads, type Enqueued } from '@/services/audio/downloads';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export type RequestDownload = (surahs: readonly SurahNumber[], mayUseMobileData?: boolean) => void;

type Obstacle = Exclude<Enqueued, { outcome: 'queued' }>;
type Props = Readonly<{ obstacle: Obstacle; onAnswer: (mayUseMobileData: boolean) => void; onClose: () => void }>;

function ObstacleSheet({ obstacle, onAnswer, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const size = formatSize(obstacle.sizeBytes);
  if (obstacle.outcome === 'no-space') {
    const [spare, shortfall] = [formatSize(SPARE_BYTES), formatSize(obstacle.shortfallBytes)];
    return (
      <Sheet title={t`Not enough space`} onClose={onClose}>
        <Text>{t`This download takes ${size}, and ${spare} must stay free. Free ${shortfall} more and try again.`}</Text>
        <ButtonRow>
          <Button label={t`OK`} onPress={onClose} />
        </ButtonRow>
      </Sheet>
    );
  }
  return (
    <Sheet title={t`Use mobile data?`} onClose={onClose}>
      <Text>{t`This download takes ${size}, and you are not on Wi-Fi.`}</Text>
      <ButtonRow>
        <Button kind="secondary" label={t`Wait for Wi-Fi`} onPress={() => onAnswer(false)} />
        <Button label={t`Download now`} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </Sheet>
  );
}

/** Starts downloads. The caller draws `question`, which tells of a lack of space or asks about mobile data. */
export function useDownloadRequest(reciterId: string): { request: RequestDownload; question: ReactNode } {
  const [held, hold] = useState<{ surahs: readonly SurahNumber[]; obstacle: Obstacle }>();
  const request: RequestDownload = useCallback(
    async (surahs, mayUseMobileData) => {
      hold(undefined);
      const answer = await enqueueDownloads(reciterId, surahs, mayUseMobileData);
      if (answer.outcome !== 'queued') hold({ surahs, obstacle: answer });
    },
    [reciterId],
  );
  const question = held && (
    <ObstacleSheet
      obstacle={held.obstacle}
      onAnswer={(mayUseMobileData) => request(held.surahs, mayUseMobileData)}
      onClose={() => hold(undefined)}
    />
  );
  return { request, question };
}
