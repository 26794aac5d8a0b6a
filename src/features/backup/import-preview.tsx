import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { is } from 'valibot';
import type { FoundBookmark } from '@/domain/backup/found';
import type { AyahId } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { ayahIdSchema } from '@/domain/quran/schemas';
import type { Preview } from '@/services/backup/import-file';
import type { Topic } from '@/services/backup/part';
import { ayahName, pageName } from '@/services/quran-names';
import { readingPlaceAtom } from '@/services/reading-place';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { SkippedSection } from './skipped-section';
import { countsText, sourceText, topicText } from './wording';

const EXAMPLE_COUNT = 3;

const placeName = (ayah: AyahId): string => `${pageName(pageOf(ayah))} · ${ayahName(ayah)}`;
const shortName = ({ kind, ayah }: FoundBookmark): string =>
  kind === 'page' ? pageName(pageOf(ayah)) : ayahName(ayah);

function detailOf(topic: Topic, { bookmarks, values }: Preview['found']): string | undefined {
  const readingPlace = values[readingPlaceAtom.key];
  if (topic === 'reading' && is(ayahIdSchema, readingPlace)) return placeName(readingPlace as AyahId);
  if (topic !== 'bookmarks') return undefined;
  const examples = bookmarks.slice(0, EXAMPLE_COUNT).map(shortName).join(' · ');
  return bookmarks.length > EXAMPLE_COUNT ? `${examples} …` : examples;
}

type Props = Readonly<{
  preview: Preview;
  isImporting: boolean;
  onConfirm: (replacing: ReadonlySet<Topic>) => void;
  onCancel: () => void;
}>;

export function ImportPreview({ preview, isImporting, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useLingui();
  const { found, topics, skipped } = preview;
  const ownPlace = useAtomValue(readingPlaceAtom);
  const [replacing, setReplacing] = useState<readonly Topic[]>([]);
  const differing = topics.filter((counts) => counts.differing > 0).map(({ topic }) => topic);

  function subtitleFor(topic: Topic): string {
    if (replacing.includes(topic)) return t`The file’s will replace yours.`;
    if (topic !== 'reading' || !ownPlace) return t`Yours will be kept.`;
    const place = placeName(ownPlace);
    return t`Yours will be kept: ${place}`;
  }
  return (
    <>
      {topics.length > 0 && (
        <Section title={sourceText(found.source)} footer={t`An import never removes anything that you have.`}>
          {topics.map((counts) => (
            <Row
              key={counts.topic}
              title={topicText(counts.topic)}
              subtitle={[detailOf(counts.topic, found), countsText(counts)].filter(Boolean).join('\n')}
            />
          ))}
        </Section>
      )}
      {differing.length > 0 && (
        <Section title={t`Replace yours with the file’s?`}>
          {differing.map((topic) => (
            <Toggle
              key={topic}
              title={topic === 'bookmarks' ? t`Notes on bookmarks` : topicText(topic)}
              subtitle={subtitleFor(topic)}
              value={replacing.includes(topic)}
              onChange={(isOn) => setReplacing(isOn ? [...replacing, topic] : replacing.filter((on) => on !== topic))}
            />
          ))}
        </Section>
      )}
      <SkippedSection skipped={skipped} />
      {topics.length === 0 && <Text>{t`Nothing in this file can be imported.`}</Text>}
      <ButtonRow>
        <Button kind="plain" label={t`Cancel`} disabled={isImporting} onPress={onCancel} />
        {topics.length > 0 && (
          <Button
            testID="confirm-import"
            label={isImporting ? t`Importing…` : t`Import`}
            disabled={isImporting}
            onPress={() => onConfirm(new Set(replacing))}
          />
        )}
      </ButtonRow>
    </>
  );
}
