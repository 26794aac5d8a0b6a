import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { retryDatabase, startNewDatabase } from '@/services/db/recovery';
import { dismissNotice } from '@/services/notices';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function DatabaseProblem({ state }: Readonly<{ state: 'newer' | 'unreadable' }>): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  // The notice only points here.
  useEffect(dismissNotice, []);

  function startAfresh(): void {
    setAsking(false);
    void startNewDatabase();
  }
  return (
    <Section title={state === 'newer' ? t`Saved by a newer version` : t`Your data could not be opened`} padded>
      <Text>
        {state === 'newer'
          ? t`A newer version of this app saved your bookmarks and plans. Update the app, and they will all be there.`
          : t`The file that holds your bookmarks and plans would not open. It has not been changed or deleted.`}
      </Text>
      <Text tone="muted">
        {t`Reading, listening and prayer times still work. If you restore a backup below, it goes into a new file, and the old one stays on this device.`}
      </Text>
      <ButtonRow>
        <Button kind="plain" label={t`Go on without a backup`} onPress={() => setAsking(true)} />
        <Button kind="secondary" label={t`Try again`} onPress={() => void retryDatabase()} />
      </ButtonRow>
      <ConfirmDialog
        visible={isAsking}
        title={t`Go on without a backup?`}
        message={t`Your settings, counters and reading place stay. Bookmarks and plans that cannot be read will no longer show, even after an update.`}
        confirmLabel={t`Go on`}
        onConfirm={startAfresh}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}
