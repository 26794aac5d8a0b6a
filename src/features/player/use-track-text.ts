import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import { defaultReciterAtom, reciterName } from '@/services/audio/reciters';
import { useLocale } from '@/services/locale';
import { isConnectingAtom, type Track } from '@/services/player/track';
import { ayahName } from '@/services/quran-names';

export function useTrackText(track: Track): { title: string; subtitle: string } {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [reciter, isConnecting] = [useAtomValue(defaultReciterAtom), useAtomValue(isConnectingAtom)];
  if ('clips' in track) return track.clips[track.index]!;

  const title = ayahName(track.step.ayah);
  if (isConnecting) return { title, subtitle: t`Loading…` };
  if (!track.drill) return { title, subtitle: reciter ? reciterName(reciter) : '' };
  const { drill } = track.drill;
  const [repeat, repeats, round, rounds] = [
    track.drill.repeat,
    drill.repeats,
    track.drill.round,
    drill.rounds ?? '∞',
  ].map(formatDigits);
  const standing =
    drill.rounds === 1
      ? t`Repeat ${repeat} of ${repeats}`
      : t`Repeat ${repeat} of ${repeats} · Round ${round} of ${rounds}`;
  return { title: track.step.part === 'echo' ? t`Your turn: ${title}` : title, subtitle: standing };
}
