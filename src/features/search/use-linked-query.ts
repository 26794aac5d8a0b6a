import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';

const PAUSE_MS = 400;

/** The text of the search box. It follows the link's `q`, and the link follows it once typing pauses. */
export function useLinkedQuery(): [string, (text: string) => void] {
  const { q } = useLocalSearchParams<{ q?: string | string[] }>();
  const linked = [q ?? ''].flat()[0] ?? '';
  const navigation = useNavigation<{ setParams: (params: { q?: string }) => void }>();
  const [text, setText] = useState(linked);
  const [seen, setSeen] = useState(linked);
  const [written, setWritten] = useState<string>();

  if (linked !== seen) {
    setSeen(linked);
    setWritten(undefined);
    if (written === undefined) setText(linked);
  }
  useEffect(() => {
    if (text === linked || text.length > MAX_QUERY_LENGTH) return;
    const timer = setTimeout(() => {
      setWritten(text);
      navigation.setParams({ q: text || undefined });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, linked, navigation]);

  return [text, setText];
}
