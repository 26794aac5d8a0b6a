import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlayerBar } from '@/features/player/player-bar';
import { ReaderScreen, type FootProps } from '@/features/reader/reader-screen';
import { lazyPart } from '@/ui/lazy-part';

const KhatmBar = lazyPart(async () => (await import('@/features/khatm/khatm-bar')).KhatmBar);
const RevisionBar = lazyPart(async () => (await import('@/features/revision/revision-bar')).RevisionBar);

function Foot({ purpose, onSheet, jumpTo, hideAgain }: FootProps): ReactNode {
  return (
    <>
      {purpose.for === 'khatm' && <KhatmBar planId={purpose.plan} onSheet={onSheet} />}
      {purpose.for === 'revision' && <RevisionBar onSheet={onSheet} jumpTo={jumpTo} hideAgain={hideAgain} />}
      <PlayerBar />
    </>
  );
}

export default function ReaderRoute(): ReactNode {
  return <ReaderScreen params={useLocalSearchParams()} Foot={Foot} />;
}
