import { useLingui } from '@lingui/react/macro';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { LinkRow } from '@/parts/link-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { DestinationRow } from './destination-row';
import { TILES } from './destinations';

export function MoreScreen(): ReactNode {
  const { t } = useLingui();
  const rows = (...hrefs: string[]): ReactNode =>
    TILES.filter(({ href }) => hrefs.includes(href)).map((tile) => <DestinationRow key={tile.href} {...tile} />);
  return (
    <Screen isRoot title={t`More`}>
      <Section title={t`Quran`}>{rows('/bookmarks', '/reciters', '/memorise', '/khatm')}</Section>
      <Section title={t`Devotions`}>
        <LinkRow title={t`Collections`} icon={Library} href="/collections" />
        {rows('/qibla', '/tasbeeh', '/wallpapers')}
      </Section>
      <Section title={t`This app`}>
        <LinkRow title={t`Settings`} icon={Settings} href="/settings" />
        <LinkRow title={t`Backup and import`} icon={DatabaseBackup} href="/settings/backup" />
        <LinkRow title={t`Credits`} icon={Info} href="/settings/credits" />
      </Section>
    </Screen>
  );
}
