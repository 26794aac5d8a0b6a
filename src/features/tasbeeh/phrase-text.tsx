import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import type { Wording } from './use-phrases';

/** Longer phrases are set smaller and without their meaning, to leave room for the count. */
const SHORT_PHRASE = 40;
const LEAST_SIZE = 12;

export function PhraseText({ name, arabic, translation, scale }: Wording & Readonly<{ scale: number }>): ReactNode {
  const isShort = name.length <= SHORT_PHRASE;
  const centred = { align: 'center', maxFontSizeMultiplier: 1 } as const;
  return (
    <>
      {!!arabic && (
        <Text {...centred} script="arabic" tone="onFeature" size={(isShort ? 34 : 21) * scale}>
          {arabic}
        </Text>
      )}
      {name !== arabic && (
        <Text
          {...centred}
          variant={isShort ? 'label' : 'caption'}
          size={Math.max(LEAST_SIZE, (!isShort ? 13 : arabic ? 15 : 24) * scale)}
          language="en"
          tone="onFeatureGold"
        >
          {name}
        </Text>
      )}
      {isShort && !!translation && (
        <Text {...centred} variant="caption" size={Math.max(LEAST_SIZE, 13 * scale)} language="en" tone="onFeature">
          {translation}
        </Text>
      )}
    </>
  );
}
