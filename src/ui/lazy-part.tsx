import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A component whose code loads when it is first shown, and which draws nothing until then. `React.lazy` would do,
 * but Suspense holds every reveal back for 300 ms.
 */
export function lazyPart<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function LazyPart(props: Props): ReactNode {
    const [{ Part, error }, setState] = useState<{ Part?: ComponentType<Props>; error?: unknown }>({ Part: loaded });
    useEffect(() => {
      if (Part) return;
      load().then(
        (component) => startTransition(() => setState({ Part: (loaded = component) })),
        (failure: unknown) => setState({ error: failure }),
      );
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : null;
  };
}
