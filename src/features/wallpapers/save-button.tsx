import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { appSettings } from '@/device/app-settings';
import { gallery, type SaveOutcome } from '@/device/gallery';
import type { WallpaperId } from '@/domain/wallpapers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { fullImage } from './wallpapers';

/** Says what came of saving in place, since the app's notices lie beneath the preview. */
export function SaveButton({ id }: Readonly<{ id: WallpaperId }>): ReactNode {
  const { t } = useLingui();
  const [state, setState] = useState<SaveOutcome | 'saving' | 'failed'>();

  async function save(): Promise<void> {
    setState('saving');
    setState(await gallery.save(fullImage(id), `quran-wallpaper-${id}.png`).catch(() => 'failed' as const));
  }

  const messages = {
    saved: t`Saved to your gallery. Set it as your wallpaper from there.`,
    downloaded: t`Saved to your downloads. Set it as your wallpaper from there.`,
    denied: t`This app may not add pictures to your gallery. Allow it in Settings, then save again.`,
    failed: t`The wallpaper could not be saved. Check your free space and try again.`,
  };
  return (
    <View style={styles.column}>
      {state && state !== 'saving' && (
        <Card>
          <Text role="alert" variant="caption" tone={state === 'failed' ? 'danger' : 'ink'}>
            {messages[state]}
          </Text>
          {state === 'denied' && <Button kind="secondary" label={t`Open settings`} onPress={appSettings.open} />}
        </Card>
      )}
      <Button
        kind="secondary"
        icon={state === 'saved' || state === 'downloaded' ? Check : Download}
        label={t`Save to gallery`}
        disabled={state === 'saving'}
        onPress={() => void save()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: space.sm } });
