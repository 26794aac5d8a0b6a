import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/device/haptics';
import type { CollectionItem } from '@/domain/collections/item';
import { doneCount, nextUnfinished, remaining, type SittingId } from '@/domain/collections/sitting';
import { DailyReminderControl } from '@/parts/daily-reminder-control';
import { useKeepAwake } from '@/parts/use-keep-awake';
import { saidNow, setSaid } from '@/services/collections/sittings';
import { showNotice } from '@/services/notices';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import type { ListRef } from '@/ui/list';
import { StateMessage } from '@/ui/state-message';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';
import { CollectionIntro } from './collection-intro';
import { CountdownButton } from './countdown-button';
import { ItemCard } from './item-card';
import { ItemList } from './item-list';
import { SittingProgress } from './sitting-progress';
import { useSaid } from './use-said';

type Props = Readonly<{ sitting: SittingId; items: readonly CollectionItem[] }>;

export function SittingList({ sitting, items }: Props): ReactNode {
  const { t } = useLingui();
  const list = useRef<ListRef>(null);
  const animated = !useReducedMotion();
  const said = useSaid(sitting);
  const done = doneCount(items, said);
  useKeepAwake();

  const moveOn = (from?: number): void => {
    const index = nextUnfinished(items, saidNow(sitting), from);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated });
    else showNotice({ message: t`All done. May Allah accept it.` });
  };

  function count(item: CollectionItem, step: 1 | -1): void {
    const before = saidNow(sitting);
    const left = remaining(item, before) - step;
    if (left < 0 || left > item.repeat) return;
    setSaid(sitting, { ...before, [item.id]: item.repeat - left });
    if (left > 0) return haptics.tick();
    haptics.vibrate();
    moveOn(item.order - 1);
  }

  function startAgain(): void {
    setSaid(sitting, {});
    void list.current?.scrollToOffset({ offset: 0, animated: false });
    showNotice({ message: t`The counts were cleared`, action: { label: t`Undo`, run: () => setSaid(sitting, said) } });
  }

  const isBegun = Object.values(said).some((times) => times > 0);
  const isComplete = done === items.length;
  return (
    <>
      <View style={styles.progress}>
        <SittingProgress done={done} total={items.length} />
      </View>
      <ItemList
        ref={list}
        items={items}
        extraData={said}
        ListHeaderComponent={
          <CollectionIntro collection={sitting} count={items.length}>
            <View style={styles.buttons}>
              <Button
                kind="secondary"
                label={isBegun ? t`Continue` : t`Begin`}
                disabled={isComplete}
                style={styles.button}
                onPress={moveOn}
              />
              <Button
                kind="plain"
                label={t`Start again`}
                disabled={!isBegun}
                style={styles.button}
                onPress={startAgain}
              />
            </View>
            {sitting !== 'after-prayer' && (
              <DailyReminderControl
                id={`${sitting}-azkar`}
                kind={`${sitting}-azkar`}
                link={`/collections/${sitting}`}
              />
            )}
          </CollectionIntro>
        }
        ListFooterComponent={
          isComplete ? <StateMessage icon={CircleCheck} title={t`This sitting is complete`} /> : null
        }
        renderCard={(item) => {
          const left = remaining(item, said);
          return (
            <ItemCard
              item={item}
              onPressArabic={() => count(item, 1)}
              counter={<CountdownButton left={left} repeat={item.repeat} onPress={() => count(item, 1)} />}
              action={
                left < item.repeat && (
                  <IconButton
                    mirrored
                    icon={Undo2}
                    tone="muted"
                    size={20}
                    label={t`Undo a tap`}
                    onPress={() => count(item, -1)}
                  />
                )
              }
            />
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
