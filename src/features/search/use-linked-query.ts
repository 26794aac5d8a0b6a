import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';

const PAUSE_MS = 400;

/** The text of the search box. It follows the link's `q`, and the link follows it once typing pauses or ends. */
export function useLinkedQuery(): [text: string, setText: (text: string) => void, onEnd: () => void] {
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
  const write = useCallback(() => {
    if (text === linked || text.length > MAX_QUERY_LENGTH) return;
    setWritten(text);
    navigation.setParams({ q: text || undefined });
  }, [text, linked, navigation]);
  useEffect(() => {
    const timer = setTimeout(write, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [write]);

  return [text, setText, write];
}
