import { useLingui } from '@lingui/react/macro';
import { atom, useAtomValue } from 'jotai';
import List from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { followLink } from '@/parts/follow-link';
import { useKeepAwake } from '@/parts/use-keep-awake';
import { store } from '@/services/store';
import { activeCounterAtom, editActiveCounter, resetCount, undoTap } from '@/services/tasbeeh';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { CounterForm } from './counter-form';
import { TapArea } from './tap-area';

const isAtZeroAtom = atom((get) => get(activeCounterAtom).count === 0);

export function TasbeehScreen(): ReactNode {
  const { t } = useLingui();
  const isAtZero = useAtomValue(isAtZeroAtom);
  const [dialog, setDialog] = useState<'edit' | 'reset'>();
  const close = (): void => setDialog(undefined);
  useKeepAwake();
  return (
    <Screen
      scroll={false}
      title={t`Tasbeeh`}
      actions={<IconButton icon={List} label={t`Saved counters`} onPress={() => followLink('/tasbeeh/counters')} />}
    >
      <View style={styles.column}>
        <TapArea />
        <View style={styles.controls}>
          <IconButton mirrored icon={Undo2} label={t`Undo a tap`} disabled={isAtZero} onPress={undoTap} />
          <Button
            kind="secondary"
            icon={SlidersHorizontal}
            label={t`Phrase and target`}
            maxFontSizeMultiplier={1.3}
            style={styles.edit}
            onPress={() => setDialog('edit')}
          />
          <IconButton icon={RotateCcw} label={t`Reset`} disabled={isAtZero} onPress={() => setDialog('reset')} />
        </View>
      </View>
      {dialog === 'edit' && (
        <CounterForm
          title={t`Phrase and target`}
          counter={store.get(activeCounterAtom)}
          onSave={editActiveCounter}
          onClose={close}
        />
      )}
      <ConfirmDialog
        destructive
        visible={dialog === 'reset'}
        title={t`Reset the count?`}
        message={t`This counter goes back to zero.`}
        confirmLabel={t`Reset`}
        onCancel={close}
        onConfirm={() => {
          resetCount();
          close();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: 0,
    gap: space.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  edit: { flex: 1, paddingHorizontal: space.sm },
});
