import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '@/domain/language';
import { directionProps } from './direction-props';

/** A view laid out in the given direction, whatever that of the interface. */
export function Directed({ direction, style, ...rest }: ViewProps & { direction: Direction }): ReactNode {
  const directed = directionProps(direction);
  return <View {...directed.props} {...rest} style={[directed.style, style]} />;
}
