import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import type { RepeatMode } from '@/domain/audio/sequence';
import { useLocale } from '@/services/locale';
import { repeatAtom, SPEEDS, speedAtom } from '@/services/player/settings';
import type { ChoiceProps } from '@/ui/choice';

/** The bar steps through these choices, and the full player lays them out. */
export function usePlaybackSettings(): { repeat: ChoiceProps<RepeatMode>; speed: ChoiceProps<number> } {
  const { t } = useLingui();
  const { formatNumber } = useLocale();
  const [repeat, setRepeat] = useAtom(repeatAtom);
  const [speed, setSpeed] = useAtom(speedAtom);
  return {
    repeat: {
      label: t`Repeat`,
      value: repeat,
      onChange: setRepeat,
      options: [
        { value: 'off', label: t`Off` },
        { value: 'ayah', label: t`Ayah` },
        { value: 'surah', label: t`Surah` },
      ],
    },
    speed: {
      label: t`Speed`,
      value: speed,
      onChange: setSpeed,
      options: SPEEDS.map((value) => ({ value, label: `${formatNumber(value)}×` })),
    },
  };
}
