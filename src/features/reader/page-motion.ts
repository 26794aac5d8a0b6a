import { Animated, Easing } from 'react-native';
import type { Point } from '@/domain/mushaf/layout';
import { AT_REST, panned, zoomed, type Arrangement, type Viewport } from '@/domain/mushaf/viewport';
import { CAN_ANIMATE_NATIVELY } from '@/device/animation';

export const GLIDE_MS = 180;

function move(value: Animated.Value, toValue: number, glides: boolean): void {
  if (!glides) return value.setValue(toValue);
  const easing = Easing.out(Easing.cubic);
  Animated.timing(value, { toValue, duration: GLIDE_MS, easing, useNativeDriver: CAN_ANIMATE_NATIVELY }).start();
}

/** What moves under a finger, kept out of React so that a drag renders nothing. */
export class PageMotion {
  /** How far the row of sheets is pushed to the right. */
  readonly slide = new Animated.Value(0);
  readonly x = new Animated.Value(0);
  readonly y = new Animated.Value(0);
  readonly zoom = new Animated.Value(1);
  viewport: Viewport = AT_REST;

  slideTo(offset: number, glides = false): void {
    move(this.slide, offset, glides);
  }

  show(viewport: Viewport, glides = false): void {
    this.viewport = viewport;
    for (const part of ['x', 'y', 'zoom'] as const) move(this[part], viewport[part], glides);
  }

  panBy(by: Point, arrangement: Arrangement, glides = false): void {
    this.show(panned(this.viewport, by, arrangement), glides);
  }

  zoomTo(zoom: number, focus: Point, arrangement: Arrangement, glides = false): void {
    this.show(zoomed(this.viewport, zoom, focus, arrangement), glides);
  }
}
