import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { databaseStateAtom } from '@/services/db/problems';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DatabaseProblem } from './database-problem';
import { ExportSection } from './export-section';
import { ImportDone } from './import-done';
import { ImportPreview } from './import-preview';
import { useImport } from './use-import';
import { problemText } from './wording';

export function BackupScreen(): ReactNode {
  const { t } = useLingui();
  const state = useAtomValue(databaseStateAtom);
  const { step, pick, confirm, close } = useImport();
  const title = t`Backup and import`;

  if (step.at === 'done') {
    return (
      <Screen key="done" title={title}>
        <ImportDone preview={step.preview} onClose={close} />
      </Screen>
    );
  }
  if ('preview' in step) {
    return (
      <Screen key="preview" title={title}>
        <ImportPreview
          preview={step.preview}
          isImporting={step.at === 'importing'}
          onConfirm={(replacing) => void confirm(step.preview, replacing)}
          onCancel={close}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {state === 'newer' || state === 'unreadable' ? <DatabaseProblem state={state} /> : <ExportSection />}
      <Section title={t`Restore or import`} padded>
        <Text>{t`Pick a backup of this app, or a file exported from Quran for Android or QuranApp. You will see what it holds before anything changes.`}</Text>
        {step.at === 'start' && step.problem && (
          <Text role="alert" aria-live="assertive" tone="danger">
            {problemText(step.problem)} {t`Nothing was changed.`}
          </Text>
        )}
        <Button
          testID="import-backup"
          kind="secondary"
          icon={FolderOpen}
          label={step.at === 'reading' ? t`Reading the file…` : t`Choose a file`}
          disabled={step.at === 'reading'}
          onPress={() => void pick()}
        />
      </Section>
    </Screen>
  );
}
