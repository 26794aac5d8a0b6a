import { useEffect, useState } from 'react';

export type LazyCache<Key, Value> = Readonly<{
  /** The value, if it is in memory now. */
  peek: (key: Key) => Value | undefined;
  load: (key: Key) => Promise<Value>;
}>;

/** Bundled content, read on demand. Only the `size` values last asked for stay in memory. */
export function lazyCache<Key, Value>(read: (key: Key) => Promise<Value>, size = Infinity): LazyCache<Key, Value> {
  const entries = new Map<Key, { loading: Promise<Value>; value?: Value }>();

  function start(key: Key): { loading: Promise<Value> } {
    const entry: { loading: Promise<Value>; value?: Value } = {
      loading: read(key).then(
        (value) => (entry.value = value),
        (error: unknown) => {
          entries.delete(key);
          throw error;
        },
      ),
    };
    return entry;
  }
  return {
    peek: (key) => entries.get(key)?.value,
    load: (key) => {
      const entry = entries.get(key) ?? start(key);
      entries.delete(key);
      entries.set(key, entry);
      if (entries.size > size) entries.delete(entries.keys().next().value!);
      return entry.loading;
    },
  };
}

/** A cache's value, undefined while it loads or if there is no key. A failure goes to the screen's error boundary. */
export function useCached<Key, Value>(cache: LazyCache<Key, Value>, key: Key | undefined): Value | undefined {
  const [held, hold] = useState<{ key: Key; value?: Value; error?: unknown }>();
  const own = held?.key === key ? held : undefined;
  const value = key === undefined ? undefined : (cache.peek(key) ?? own?.value);
  const isMissing = value === undefined;

  useEffect(() => {
    if (key === undefined) return;
    let isWanted = true;
    cache.load(key).then(
      (loaded) => isWanted && isMissing && hold({ key, value: loaded }),
      (error: unknown) => isWanted && hold({ key, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [cache, key, isMissing]);

  if (own?.error) throw own.error;
  return value;
}
