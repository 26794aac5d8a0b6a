import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLocale } from '@/services/locale';
import { Choice } from '@/ui/choice';
import type { Source } from './searches';
import type { Result } from './use-search';

type Props = Readonly<{ results: readonly Result[]; value: Source | undefined; onChange: (source: Source) => void }>;

/** For a query that both the Arabic and the translation hold. */
export function SourceChoice({ results, value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const options = results.map(({ source, ayahs }) => {
    const count = formatDigits(ayahs.length);
    const isArabic = source === 'quran' || source === 'translit';
    return { value: source, label: isArabic ? t`Arabic (${count})` : t`Translation (${count})` };
  });
  return <Choice layout="chips" label={t`Search in`} options={options} value={value} onChange={onChange} />;
}
