import { useLingui } from '@lingui/react/macro';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookText from 'lucide-react-native/icons/book-text';
import Clock from 'lucide-react-native/icons/clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { LinkRow } from '@/parts/link-row';
import { ThemeChoice } from '@/parts/theme-choice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { LanguageRow } from './language-row';
import { OfflineStatus } from './offline-status';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <Section>
        <LanguageRow />
      </Section>
      <Section title={t`Theme`} padded>
        <ThemeChoice />
      </Section>
      <Section title={t`Reading`}>
        <LinkRow title={t`Translation`} icon={BookText} href="/settings/translation" />
        <LinkRow title={t`Text size`} icon={ALargeSmall} href="/settings/text-size" />
        <LinkRow title={t`Tajweed colours`} icon={Palette} href="/settings/tajweed" />
        <LinkRow title={t`Reciters`} icon={Headphones} href="/reciters" />
      </Section>
      <Section title={t`This app`}>
        <LinkRow title={t`Prayer Settings`} icon={Clock} href="/settings/prayer" />
        <LinkRow title={t`Backup and import`} icon={DatabaseBackup} href="/settings/backup" />
        <LinkRow title={t`Credits`} icon={Info} href="/settings/credits" />
      </Section>
      <OfflineStatus />
    </Screen>
  );
}
