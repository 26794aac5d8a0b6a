import { t } from '@lingui/core/macro';
import { turnBetween } from '@/domain/qibla/heading';
import type { Guidance } from '@/domain/qibla/qibla';
import { currentLocale } from '@/services/locale';

export const degreesText = (degrees: number): string => `${currentLocale().formatNumber(Math.round(degrees) % 360)}°`;

/** Holds no figure, so that a screen reader speaks only when the advice changes. */
export function advice({ state, turn }: Guidance): Readonly<{ title: string; detail: string }> {
  const usual = t`Keep the phone away from metal and magnets.`;
  return {
    aligned: { title: t`You are facing the Qibla`, detail: usual },
    turning: { title: turn > 0 ? t`Turn right` : t`Turn left`, detail: usual },
    tilted: { title: t`Hold the phone flat`, detail: t`Its screen should face the sky.` },
    disturbed: {
      title: t`The compass needs calibrating`,
      detail: t`Step away from metal and magnets, and move the phone in a figure of eight.`,
    },
    'turn-unknown': {
      title: t`Raise the screen for a moment`,
      detail: t`Then hold it flat again, so that the compass knows which edge is the top.`,
    },
  }[state];
}

export function sunAdvice(sunAzimuth: number, bearing: number): string {
  const turn = turnBetween(sunAzimuth, bearing);
  const angle = degreesText(Math.abs(turn));
  return turn > 0
    ? t`Face the sun, without looking at it, and turn ${angle} to the right.`
    : t`Face the sun, without looking at it, and turn ${angle} to the left.`;
}
