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

type State = SaveOutcome | 'saving' | 'failed';

type Props = Readonly<{
  id: WallpaperId;
  /** The controls on either side of the button. */ before: ReactNode;
  after: ReactNode;
}>;

/** Says what came of saving in place, since the app's notices lie beneath the preview. */
export function SaveButton({ id, before, after }: Props): ReactNode {
  const { t } = useLingui();
  const [states, setStates] = useState<Partial<Record<WallpaperId, State>>>({});
  const state = states[id];
  const isSaved = state === 'saved' || state === 'downloaded';
  const setState = (next: State): void => setStates((others) => ({ ...others, [id]: next }));

  async function save(): Promise<void> {
    if (isSaved) return;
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
      <View style={styles.row}>
        {before}
        <Button
          maxFontSizeMultiplier={1.3}
          style={styles.button}
          kind="secondary"
          icon={isSaved ? Check : Download}
          label={isSaved ? t`Saved` : t`Save to gallery`}
          disabled={state === 'saving'}
          onPress={() => void save()}
        />
        {after}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
