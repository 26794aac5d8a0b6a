import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { FIRST_AYAH } from '@/domain/quran/ayah';
import { readingLink } from '@/domain/quran/links';
import { LastDrillRow } from '@/parts/last-drill-row';
import { LinkRow } from '@/parts/link-row';
import { lastDrillAtom } from '@/services/player/settings';
import { ayahName } from '@/services/quran-names';
import { lessonPlaceAtom, readingPlaceAtom } from '@/services/reading-place';
import { Button } from '@/ui/button';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DueSection } from './due-section';
import { JuzSheet } from './juz-sheet';
import { MarkSheet } from './mark-sheet';
import { StrengthMap } from './strength-map';
import { useRevision, type Strengths } from './use-revision';

function LessonSection(): ReactNode {
  const { t } = useLingui();
  const [lesson, reading, lastDrill] = [
    useAtomValue(lessonPlaceAtom),
    useAtomValue(readingPlaceAtom),
    useAtomValue(lastDrillAtom),
  ];
  return (
    <Section title={t`Learn`}>
      <Row
        chevron
        icon={BookOpen}
        title={lesson ? t`Continue the lesson` : t`Start a lesson`}
        subtitle={lesson ? ayahName(lesson) : t`A lesson keeps its own place in the mushaf.`}
        onPress={() => router.push(readingLink(lesson ?? reading ?? FIRST_AYAH, { for: 'lesson' }))}
      />
      <LinkRow icon={Repeat} title={t`Drill`} subtitle={t`Listen, repeat and recite back.`} href="/drill" />
      {lastDrill && <LastDrillRow />}
    </Section>
  );
}

function PagesSection({ strengths }: Readonly<{ strengths: Strengths }>): ReactNode {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<number | 'mark'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Section padded title={t`Your pages`}>
        <Text>
          {strengths.size === 0
            ? t`Mark what you have memorised, and each day will show what is due for revision.`
            : plural(strengths.size, { one: '# of 604 pages memorised', other: '# of 604 pages memorised' })}
        </Text>
        <Button
          kind={strengths.size === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t`Mark pages or surahs`}
          onPress={() => setSheet('mark')}
        />
        <StrengthMap strengths={strengths} onOpen={setSheet} />
      </Section>
      {sheet === 'mark' && <MarkSheet strengths={strengths} onClose={close} />}
      {typeof sheet === 'number' && <JuzSheet juz={sheet} strengths={strengths} onClose={close} />}
    </>
  );
}

export function MemoriseScreen(): ReactNode {
  const { t } = useLingui();
  const revision = useRevision();
  return (
    <Screen title={t`Memorise`}>
      {!!revision?.revisions.length && <DueSection {...revision} />}
      <LessonSection />
      {revision ? <PagesSection strengths={revision.strengths} /> : <Loading />}
    </Screen>
  );
}
