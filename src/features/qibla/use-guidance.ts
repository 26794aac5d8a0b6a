import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { compass } from '@/device/compass';
import { haptics } from '@/device/haptics';
import type { Point } from '@/domain/prayer/place';
import { earthField, guidance, type Guidance } from '@/domain/qibla/qibla';

/** A hand that wavers at the edge of the band does not buzz again and again. */
const REARM_DEGREES = 6;
/** A browser reports 60 times a second, mostly less than the eye can see. */
const LEAST_CHANGE_DEGREES = 0.3;

/** Undefined until a compass has reported. The sensors run only while the screen is in view. */
export function useGuidance(point: Point, bearing: number): Guidance | undefined {
  const [current, setCurrent] = useState<Guidance>();
  useFocusEffect(
    useCallback(() => {
      const field = earthField(point, Date.now());
      let shown: Guidance | undefined;
      let isArmed = true;
      return compass.watch((reading) => {
        const next = guidance(reading, bearing, field);
        if (next.state === 'aligned' && isArmed) haptics.vibrate();
        isArmed = next.state !== 'aligned' && (isArmed || Math.abs(next.turn) > REARM_DEGREES);
        if (shown?.state === next.state && Math.abs(shown.turn - next.turn) < LEAST_CHANGE_DEGREES) return;
        shown = next;
        setCurrent(next);
      });
    }, [point, bearing]),
  );
  return current;
}
