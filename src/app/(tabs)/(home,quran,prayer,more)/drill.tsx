import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DrillScreen } from '@/features/drill/drill-screen';

export default function DrillRoute(): ReactNode {
  const { from, to } = useLocalSearchParams();
  return <DrillScreen key={`${from} ${to}`} from={from?.toString()} to={to?.toString()} />;
}
