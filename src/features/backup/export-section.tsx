import { useLingui } from '@lingui/react/macro';
import Save from 'lucide-react-native/icons/save';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveFile } from '@/device/save-file';
import { makeBackup } from '@/services/backup/make-backup';
import { reportFailedSave } from '@/services/db/problems';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';

function fileName(today: Date): string {
  const parts = [today.getFullYear(), today.getMonth() + 1, today.getDate()];
  return `quran-backup-${parts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

export function ExportSection(): ReactNode {
  const { t } = useLingui();
  // Never remembered, so that each file that holds the location was asked to.
  const [withPlace, setWithPlace] = useState(false);
  const [isSaving, setSaving] = useState(false);

  async function save(): Promise<void> {
    setSaving(true);
    try {
      const text = await makeBackup({ withPlace });
      if (text) await saveFile({ name: fileName(new Date()), mimeType: 'application/json', text });
    } catch (error) {
      reportFailedSave(error);
    }
    setSaving(false);
  }

  return (
    <Section title={t`Back up`} footer={t`Downloaded recitation is not included. You can download it again.`}>
      <Text style={styles.padded}>
        {t`This app has no account, so only this device has your bookmarks, notes, counters, plans and settings. Save them as one file, and keep it somewhere else.`}
      </Text>
      <Toggle
        title={t`Include my location`}
        subtitle={t`Anyone who gets the file can then see where you are.`}
        value={withPlace}
        onChange={setWithPlace}
      />
      <View style={styles.padded}>
        <Button icon={Save} label={t`Save a backup`} disabled={isSaving} onPress={() => void save()} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg } });
