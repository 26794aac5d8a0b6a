import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { surahsOfJuz, totalBytes } from '@/domain/audio/download';
import { JUZ_COUNT } from '@/domain/quran/divisions';
import type { RequestDownload } from '@/parts/use-download-request';
import { formatSize } from '@/services/audio/download-wording';
import { filesToDownload } from '@/services/audio/downloads';
import { juzName, surahName } from '@/services/quran-names';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

type Props = Readonly<{ reciterId: string; request: RequestDownload; onClose: () => void }>;

/** Lists each juz that has something left to download. */
export function JuzSheet({ reciterId, request, onClose }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Download a juz`} padded={false} onClose={onClose}>
      {Array.from({ length: JUZ_COUNT }, (_, index) => {
        const surahs = surahsOfJuz(index + 1);
        const files = filesToDownload(reciterId, surahs);
        if (!files[0]) return null;
        const count = files.length;
        const contents =
          count === 1 ? surahName(files[0].surahId) : plural(count, { one: '# surah', other: '# surahs' });
        return (
          <Row
            key={index}
            icon={Download}
            title={juzName(index + 1)}
            subtitle={`${contents} · ${formatSize(totalBytes(files))}`}
            onPress={() => {
              onClose();
              request(surahs);
            }}
          />
        );
      })}
    </Sheet>
  );
}
