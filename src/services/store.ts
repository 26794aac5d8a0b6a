import { getDefaultStore } from 'jotai';

/** The one jotai store: hooks use it without a provider, and services read and write atoms through it. */
export const store = getDefaultStore();
