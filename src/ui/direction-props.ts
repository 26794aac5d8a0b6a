import type { TextStyle } from 'react-native';
import type { Direction } from '@/domain/language';

export type DirectionProps = Readonly<{ props: object; style: Pick<TextStyle, 'direction' | 'writingDirection'> }>;

/** What makes a view or a text run in a direction, and be spoken in a language. */
export function directionProps(direction: Direction, language?: string, _ofInterface?: string): DirectionProps {
  return { props: { accessibilityLanguage: language }, style: { direction, writingDirection: direction } };
}

/** Phones swap left and right in a right-to-left layout, so there "left" is the start. */
export const TEXT_ALIGN: Readonly<Record<'start' | 'center' | 'end', TextStyle['textAlign']>> = {
  start: 'left',
  center: 'center',
  end: 'right',
};
