import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import type { Wording } from './use-phrases';

/** Longer phrases are set smaller and without their meaning, to leave room for the count. */
const SHORT_PHRASE = 40;

export function PhraseText({ name, arabic, translation }: Wording): ReactNode {
  const isShort = name.length <= SHORT_PHRASE;
  const centred = { align: 'center', maxFontSizeMultiplier: 1 } as const;
  return (
    <>
      {!!arabic && (
        <Text {...centred} script="arabic" tone="onFeature" size={isShort ? 34 : 21}>
          {arabic}
        </Text>
      )}
      {name !== arabic && (
        <Text
          {...centred}
          variant={!isShort ? 'caption' : arabic ? 'label' : 'title'}
          language="en"
          tone="onFeatureGold"
        >
          {name}
        </Text>
      )}
      {isShort && !!translation && (
        <Text {...centred} variant="caption" language="en" tone="onFeature">
          {translation}
        </Text>
      )}
    </>
  );
}
