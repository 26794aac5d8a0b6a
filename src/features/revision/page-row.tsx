import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { Strength } from '@/domain/hifz/revision';
import type { PageNumber } from '@/domain/quran/page-number';
import { surahsOnPage } from '@/domain/quran/pages';
import { pageName, surahName } from '@/services/quran-names';
import { mistakePagesAtom } from '@/services/word-mistakes';
import { Row, type RowProps } from '@/ui/row';
import { StrengthMark } from './strength-mark';
import { STRENGTH_NAMES } from './wording';

type Props = Omit<RowProps, 'title'> & Readonly<{ page: PageNumber; strength: Strength | 'none' }>;

export function PageRow({ page, strength, ...row }: Props): ReactNode {
  const { t } = useLingui();
  const count = useAtomValue(mistakePagesAtom).filter((each) => each === page).length;
  const mistakes = count > 0 ? [plural(count, { one: '# mistake', other: '# mistakes' })] : [];
  return (
    <Row
      // A square would be taken for a checkbox.
      leading={<StrengthMark strength={strength} width={6} height={36} />}
      title={pageName(page)}
      subtitle={[t(STRENGTH_NAMES[strength]), ...mistakes, ...surahsOnPage(page).map(surahName)].join(' · ')}
      {...row}
    />
  );
}
