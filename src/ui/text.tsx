import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { directionOf } from '@/domain/language';
import { directionProps, TEXT_ALIGN } from './direction-props';
import { textScale } from './font-scale';
import { partFacts } from './part-facts';
import { useTheme, type Colors } from './theme';

const VARIANTS = {
  display: { size: 44, weight: '300', leading: 1.2 },
  title: { size: 24, weight: '600', leading: 1.3 },
  heading: { size: 18, weight: '600', leading: 1.35 },
  body: { size: 16, weight: '400', leading: 1.5 },
  label: { size: 15, weight: '600', leading: 1.35 },
  caption: { size: 13, weight: '400', leading: 1.4 },
} as const;

/** Both faces come in one weight, and need tall lines for their marks and slopes. */
const FACES = {
  arabic: { fontFamily: 'Amiri', leading: 1.9, language: 'ar' },
  urdu: { fontFamily: 'Nastaliq', leading: 2.2, language: 'ur' },
} as const;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: keyof Colors;
  /** `arabic` is Naskh with full vowels, for Arabic that is not Quran text. */
  script?: keyof typeof FACES;
  /** The text's language, where it is not that of the interface. Its direction follows. */
  language?: string;
  size?: number;
  align?: keyof typeof TEXT_ALIGN;
};

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', tone = 'ink', script, language, size, align = 'start', style, ...rest } = props;
  const theme = useTheme();
  const spoken = language ?? (script ? FACES[script].language : theme.language);
  const face = script ? FACES[script] : spoken === 'ur' && variant !== 'display' ? FACES.urdu : undefined;
  const { size: variantSize, weight, leading } = VARIANTS[variant];
  const fontSize = (size ?? variantSize) * textScale(rest.allowFontScaling === false ? 1 : rest.maxFontSizeMultiplier);
  const directed = directionProps(directionOf(spoken), spoken, theme.language);
  const look: TextStyle = {
    color: theme.colors[tone],
    fontSize,
    lineHeight: Math.round(fontSize * (face?.leading ?? leading)),
    textAlign: TEXT_ALIGN[align],
    ...(face ? { fontFamily: face.fontFamily } : { fontWeight: weight }),
  };
  const children = typeof rest.children === 'string' ? partFacts(rest.children, spoken) : rest.children;
  return (
    <NativeText {...directed.props} {...rest} style={[directed.style, look, style]}>
      {children}
    </NativeText>
  );
}
