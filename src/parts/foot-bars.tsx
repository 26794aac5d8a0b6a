import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { footHeightAtom } from '@/services/notices';
import { store } from '@/services/store';

/** The bars at the foot of a screen, which notices keep clear of. */
export function FootBars({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) store.set(footHeightAtom, height);
  }, [isFocused, height]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
