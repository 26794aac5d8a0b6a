import type { quickStore as native } from './quick-store';

export const quickStore: typeof native = {
  keys: () => Object.keys(localStorage),
  get: (key) => localStorage.getItem(key),
  set: (key, text) => localStorage.setItem(key, text),
};
