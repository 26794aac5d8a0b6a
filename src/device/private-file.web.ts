import type { privateFile as native } from './private-file';

export const privateFile: typeof native = {
  read: (name) => localStorage.getItem(`private:${name}`),
  write: (name, text) => localStorage.setItem(`private:${name}`, text),
};
