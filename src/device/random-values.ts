import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, which `ics` asks for random numbers while it writes a calendar file.
globalThis.crypto ??= { getRandomValues: (array: Uint8Array) => getRandomValues(array) } as unknown as Crypto;
