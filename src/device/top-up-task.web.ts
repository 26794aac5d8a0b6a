import type { topUpTask as native } from './top-up-task';

// A closed page runs nothing.
export const topUpTask: typeof native = { define: () => {}, setWanted: async () => {} };
