export const stored = new Map<string, string>();

export const quickStore = {
  keys: () => [...stored.keys()],
  get: (key) => stored.get(key) ?? null,
  set: (key, text) => void stored.set(key, text),
};
