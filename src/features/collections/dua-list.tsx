import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OCCASIONS, type CollectionItem, type Occasion } from '@/domain/collections/item';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { ChoiceRow } from '@/ui/choice-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { CollectionIntro } from './collection-intro';
import { OCCASION_LABELS } from './collection-labels';
import { ItemCard } from './item-card';
import { ItemList } from './item-list';
import { useLargeText } from './use-large-text';

export function DuaList({ items }: Readonly<{ items: readonly CollectionItem[] }>): ReactNode {
  const { t } = useLingui();
  const [occasion, setOccasion] = useState<Occasion | 'all'>('all');
  const options = [
    { value: 'all' as const, label: t`All` },
    ...OCCASIONS.map((value) => ({ value, label: t(OCCASION_LABELS[value]) })),
  ];
  const choice = { label: t`Occasion`, options, value: occasion, onChange: setOccasion };
  // In large text, the occasions as chips would fill a phone's screen.
  const hasRoom = !useLargeText();
  return (
    <ItemList
      items={items.filter((item) => occasion === 'all' || item.occasion === occasion)}
      ListHeaderComponent={
        <CollectionIntro collection="dua" count={items.length}>
          {hasRoom ? (
            <Choice layout="chips" {...choice} />
          ) : (
            <Card padded={false}>
              <ChoiceRow {...choice} />
            </Card>
          )}
        </CollectionIntro>
      }
      renderCard={(item) => (
        <>
          {item.occasion && item === items.find((other) => other.occasion === item.occasion) && (
            <Text role="heading" aria-level={2} variant="heading" tone="goldInk" style={styles.heading}>
              {t(OCCASION_LABELS[item.occasion])}
            </Text>
          )}
          <ItemCard item={item} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.lg + space.xs, paddingVertical: space.sm } });
