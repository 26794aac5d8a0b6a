import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { readingLink } from '@/domain/quran/links';
import { pageRange } from '@/domain/quran/pages';
import type { Place } from '@/domain/search/places';
import { JuzRow } from '@/parts/juz-row';
import { NumberStar } from '@/parts/number-star';
import { SurahRow } from '@/parts/surah-row';
import { goToProblem } from '@/services/go-to-problem';
import { ayahName, pageName } from '@/services/quran-names';
import { Row } from '@/ui/row';
import { HitRow } from './hit-row';

export function PlaceRow({ place }: Readonly<{ place: Place }>): ReactNode {
  const { t } = useLingui();
  if (place.kind === 'ayah') return <HitRow ayah={place.ayah} />;
  if (place.kind === 'surah') return <SurahRow surah={place.surah} />;
  if (place.kind === 'juz') return <JuzRow juz={place.juz} />;
  if (place.kind !== 'page') {
    return (
      <Row
        icon={CircleAlert}
        title={place.kind === 'no-such-juz' ? t`The Quran has juz 1 to 30.` : goToProblem(place)}
      />
    );
  }
  const { first } = pageRange(place.page);
  return (
    <Row
      leading={<NumberStar number={place.page} />}
      title={pageName(place.page)}
      subtitle={ayahName(first)}
      chevron
      onPress={() => router.push(readingLink(first))}
    />
  );
}
