import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { useFirstHistoryEntry as native } from './first-history-entry';

const AFTER_START_MS = 600;
let isFirst = true;

// The router records its first entry before the screens have their keys. Any change of state records it again.
export const useFirstHistoryEntry: typeof native = () => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isFirst) return;
    const timer = setTimeout(() => {
      isFirst = false;
      if (navigation.isFocused()) router.setParams({});
    }, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
};
