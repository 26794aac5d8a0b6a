import { useLingui } from '@lingui/react/macro';
import { atom, useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { readPoint, shareOutPair, type Axis, type CoordinateProblem } from '@/domain/prayer/coordinates';
import { MAX_NAME_LENGTH } from '@/domain/prayer/place';
import { showNotice } from '@/services/notices';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { placeAt } from './place-at';
import { savePlace } from './save-place';

const EMPTY = { name: '', latitude: '', longitude: '' };

/** Outlives the screen, so that nothing is lost on the way to look a coordinate up. */
const draftAtom = atom(EMPTY);

export function CoordinatesForm(): ReactNode {
  const { t } = useLingui();
  const [draft, setDraft] = useAtom(draftAtom);
  const [problems, setProblems] = useState<Partial<Record<Axis, CoordinateProblem>>>({});

  async function save(): Promise<void> {
    const texts = { ...draft, ...shareOutPair(draft) };
    const read = readPoint(texts);
    setDraft(texts);
    setProblems(read.problems);
    if (!read.point) return;
    try {
      if (savePlace(await placeAt(read.point, draft.name.trim()))) setDraft(EMPTY);
    } catch {
      showNotice({ message: t`The list of cities could not be loaded. Try again.`, isFailure: true });
    }
  }
  function errorIn(axis: Axis): string | undefined {
    const isLatitude = axis === 'latitude';
    const unreadable = isLatitude ? t`Type a latitude such as 51.5074.` : t`Type a longitude such as -0.1278.`;
    const messages = {
      empty: unreadable,
      unreadable,
      'out-of-range': isLatitude ? t`Latitude must be between -90 and 90.` : t`Longitude must be between -180 and 180.`,
      'wrong-axis': isLatitude ? t`A latitude is N or S, not E or W.` : t`A longitude is E or W, not N or S.`,
    };
    return problems[axis] && messages[problems[axis]];
  }
  const field = (axis: Axis, label: string, hint: string): ReactNode => (
    <TextField
      label={label}
      hint={hint}
      error={errorIn(axis)}
      value={draft[axis]}
      // The decimal keypads have no minus sign.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      onChangeText={(text) => {
        setDraft({ ...draft, [axis]: text });
        setProblems({ ...problems, [axis]: undefined });
      }}
      onSubmitEditing={save}
    />
  );
  return (
    <Section padded title={t`Or type coordinates`}>
      {field('latitude', t`Latitude`, t`South is negative. You can paste both numbers here.`)}
      {field('longitude', t`Longitude`, t`West is negative.`)}
      <TextField
        label={t`City label`}
        hint={t`Leave it empty to use the nearest city’s name.`}
        maxLength={MAX_NAME_LENGTH}
        value={draft.name}
        onChangeText={(name) => setDraft({ ...draft, name })}
        onSubmitEditing={save}
      />
      <Button label={t`Save location`} onPress={save} />
    </Section>
  );
}
