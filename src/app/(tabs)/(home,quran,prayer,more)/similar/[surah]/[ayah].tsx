import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { parseAyahKey } from '@/domain/quran/ayah';
import { SimilarScreen } from '@/features/similar-ayahs/similar-screen';
import { BadLink } from '@/ui/bad-link';

export default function SimilarRoute(): ReactNode {
  const params = useLocalSearchParams<{ surah: string; ayah: string }>();
  const ayah = parseAyahKey(`${params.surah}:${params.ayah}`);
  return ayah ? <SimilarScreen ayah={ayah} /> : <BadLink />;
}
