import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { parseWholeNumber } from '@/domain/digits';
import { JUZ_COUNT, juzRange } from '@/domain/quran/divisions';
import { PAGE_COUNT, type PageNumber } from '@/domain/quran/page-number';
import { pageRange, pagesOf } from '@/domain/quran/pages';
import type { AyahRange } from '@/domain/quran/ayah';
import { SURAHS } from '@/domain/quran/surah';
import { useLocale } from '@/services/locale';
import { markMemorised, unmarkMemorised } from '@/services/revision';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { RangeEndRow } from './range-end-row';
import type { Strengths } from './use-revision';

type Unit = 'surah' | 'juz' | 'page';

const RANGE_OF: Readonly<Record<Unit, (number: number) => AyahRange>> = {
  surah: (number) => SURAHS[number - 1]!,
  juz: juzRange,
  page: (number) => pageRange(number as PageNumber),
};
const COUNT_OF = { surah: SURAHS.length, juz: JUZ_COUNT, page: PAGE_COUNT };

function numberIn(text: string, unit: Unit): number | undefined {
  const number = parseWholeNumber(text);
  return number && number <= COUNT_OF[unit] ? number : undefined;
}

type EndProps = Readonly<{ unit: Unit; label: string; value: string; onChange: (value: string) => void }>;

/** One end of the range: typed for a page, and picked for a surah or juz. */
function RangeEnd({ unit, label, value, onChange }: EndProps): ReactNode {
  const { t } = useLingui();
  if (unit === 'page') {
    const error = value && !numberIn(value, unit) ? t`The mushaf has pages 1 to 604.` : undefined;
    return <TextField label={label} inputMode="numeric" value={value} onChangeText={onChange} error={error} />;
  }
  return (
    <Card padded={false}>
      <RangeEndRow
        unit={unit}
        label={label}
        value={numberIn(value, unit)}
        onChange={(number) => onChange(String(number))}
      />
    </Card>
  );
}

export function MarkSheet({ strengths, onClose }: Readonly<{ strengths: Strengths; onClose: () => void }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [{ unit, from, to }, setRange] = useState({ unit: 'surah' as Unit, from: '', to: '' });

  // Many students memorise from the end of the mushaf, so the ends may come in either order.
  const [one, other] = [numberIn(from || to, unit), numberIn(to || from, unit)];
  const pages =
    one && other
      ? pagesOf({ first: RANGE_OF[unit](Math.min(one, other)).first, last: RANGE_OF[unit](Math.max(one, other)).last })
      : [];
  const [first, last] = [pages[0] ?? '', pages.at(-1) ?? ''].map(formatDigits);
  const apply = (change: typeof markMemorised) => async () => (await change(pages)) && onClose();
  const units = [
    { value: 'surah', label: t`Surahs` },
    { value: 'juz', label: t`Juz` },
    { value: 'page', label: t`Pages` },
  ] as const;

  return (
    <Sheet title={t`What have you memorised?`} onClose={onClose}>
      <Choice<Unit>
        layout="chips"
        label={t`Mark by`}
        options={units}
        value={unit}
        onChange={(chosen) => setRange({ unit: chosen, from: '', to: '' })}
      />
      <RangeEnd unit={unit} label={t`From`} value={from} onChange={(value) => setRange({ unit, from: value, to })} />
      <RangeEnd
        unit={unit}
        label={t`To (optional)`}
        value={to}
        onChange={(value) => setRange({ unit, from, to: value })}
      />
      <Text tone="muted" aria-live="polite">
        {pages.length > 0
          ? plural(pages.length, { one: `# page: ${first}.`, other: `# pages: ${first}–${last}.` })
          : t`Revision goes by whole pages, so a page that two surahs share is marked with either.`}
      </Text>
      <ButtonRow>
        {pages.some((page) => strengths.has(page)) && (
          <Button kind="plain" label={t`Unmark`} onPress={apply(unmarkMemorised)} />
        )}
        <Button label={t`Mark as memorised`} disabled={pages.length === 0} onPress={apply(markMemorised)} />
      </ButtonRow>
    </Sheet>
  );
}
