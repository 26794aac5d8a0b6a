import { Storage } from 'expo-sqlite/kv-store';

/** Small texts, read and written synchronously: a write has happened when the call returns. */
export const quickStore = {
  keys: (): string[] => Storage.getAllKeysSync(),
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, text: string): void => Storage.setItemSync(key, text),
};
