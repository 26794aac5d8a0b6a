import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Undo from 'lucide-react-native/icons/undo-2';
import { GRADES, type Grade, type Revision } from '@/domain/hifz/revision';
import type { AyahId, AyahRange } from '@/domain/quran/ayah';
import { pageRange, pagesOf } from '@/domain/quran/pages';
import { useLocale } from '@/services/locale';
import { gradePage, undoGrade } from '@/services/revision';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { useRevision } from './use-revision';
import { GRADE_NAMES } from './wording';

type Props = Readonly<{ onSheet: AyahRange; jumpTo: (ayah: AyahId) => void; hideAgain: () => void }>;

/** At the reader's foot: grades the page in view, and leads on to the next that is due. */
export function RevisionBar({ onSheet, jumpTo, hideAgain }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const revision = useRevision();
  const [lastGraded, setLastGraded] = useState<Revision>();
  if (!revision) return null;

  const { due, revisions, today } = revision;
  const isInView = ({ page }: Revision): boolean => pagesOf(onSheet).includes(page);
  // A page that is not due can be revised too, once a day.
  const current = due.find(isInView) ?? revisions.find((each) => isInView(each) && each.revisedDay !== today);

  function show({ page }: Revision): void {
    jumpTo(pageRange(page).first);
    hideAgain();
  }
  async function grade(graded: Revision, given: Grade): Promise<void> {
    if (!(await gradePage(graded, given))) return;
    setLastGraded(graded);
    const next = due.find(({ page }) => page !== graded.page);
    if (next) show(next);
  }
  async function undo(before: Revision): Promise<void> {
    if (!(await undoGrade(before))) return;
    setLastGraded(undefined);
    show(before);
  }
  const page = formatDigits(current?.page ?? '');
  const left =
    due.length === 0
      ? t`Today’s revision is done`
      : plural(due.length, { one: '# page left today', other: '# pages left today' });

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Text testID="revision-bar" variant="caption" aria-live="polite">
          {current ? t`How was page ${page}?` : left}
        </Text>
        {current && due.length > 0 && (
          <Text variant="caption" tone="muted">
            {left}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={Undo}
          mirrored
          tone="muted"
          label={t`Undo the last grade`}
          disabled={!lastGraded}
          onPress={() => void undo(lastGraded!)}
        />
        {current &&
          GRADES.map((given) => (
            <Button
              // New buttons for each page, so that a double tap does not grade the next one too.
              key={`${current.page} ${given}`}
              kind="secondary"
              label={t(GRADE_NAMES[given])}
              style={styles.button}
              onPress={() => void grade(current, given)}
            />
          ))}
        {!current && due[0] && <Button label={t`Next page due`} style={styles.button} onPress={() => show(due[0]!)} />}
        {!current && !due[0] && (
          <Button label={t`Finish`} style={styles.button} onPress={() => router.dismissTo('/memorise')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    gap: space.xs,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1, paddingHorizontal: space.xs },
});
