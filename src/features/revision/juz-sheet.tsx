import { useLingui } from '@lingui/react/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { PAGES_BY_JUZ } from '@/domain/hifz/pages-by-juz';
import type { PageNumber } from '@/domain/quran/page-number';
import { juzName, pageName } from '@/services/quran-names';
import { markMemorised, unmarkMemorised } from '@/services/revision';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { PageRow } from './page-row';
import { revisePage, type Strengths } from './use-revision';

type Props = Readonly<{ juz: number; strengths: Strengths; onClose: () => void }>;

/** The pages of one block of the map, to mark or to revise. */
export function JuzSheet({ juz, strengths, onClose }: Props): ReactNode {
  const { t } = useLingui();
  function revise(page: PageNumber): void {
    onClose();
    revisePage(page);
  }
  return (
    <Sheet title={juzName(juz)} padded={false} onClose={onClose}>
      {PAGES_BY_JUZ[juz - 1]!.map((page) => {
        const [name, isMarked] = [pageName(page), strengths.has(page)];
        return (
          <PageRow
            key={page}
            page={page}
            strength={strengths.get(page) ?? 'none'}
            onPress={() => revise(page)}
            actions={
              <IconButton
                role="checkbox"
                aria-checked={isMarked}
                icon={isMarked ? SquareCheck : Square}
                tone={isMarked ? 'accent' : 'muted'}
                label={t`${name} is memorised`}
                onPress={() => void (isMarked ? unmarkMemorised : markMemorised)([page])}
              />
            }
          />
        );
      })}
    </Sheet>
  );
}
