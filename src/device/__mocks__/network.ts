let current = 'unmetered';
const listeners = new Set<(connection: string) => void>();

export function setConnection(connection: 'offline' | 'mobile' | 'unmetered') {
  current = connection;
  for (const listener of listeners) listener(connection);
}

export const network = {
  connection: async () => current,
  watch: (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
