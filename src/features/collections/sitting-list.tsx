import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CollectionItem } from '@/domain/collections/item';
import { doneCount, remaining, type SittingId } from '@/domain/collections/sitting';
import { DailyReminderControl } from '@/parts/daily-reminder-control';
import { useKeepAwake } from '@/parts/use-keep-awake';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import type { ListRef } from '@/ui/list';
import { StateMessage } from '@/ui/state-message';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { CollectionIntro } from './collection-intro';
import { CountdownButton } from './countdown-button';
import { ItemCard } from './item-card';
import { ItemList } from './item-list';
import { SittingProgress } from './sitting-progress';
import { useCounting } from './use-counting';
import { useSaid } from './use-said';

type Props = Readonly<{ sitting: SittingId; items: readonly CollectionItem[] }>;

export function SittingList({ sitting, items }: Props): ReactNode {
  const { t } = useLingui();
  const list = useRef<ListRef>(null);
  const { count, moveOn, startAgain } = useCounting(sitting, items, list);
  const said = useSaid(sitting);
  const done = doneCount(items, said);
  useKeepAwake();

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
              counter={<CountdownButton left={left} onPress={() => count(item, 1)} />}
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
