import { setImmediate } from 'node:timers/promises';

// Lets the worker report between long synchronous tests, or Vitest takes it for hung.
afterEach(() => setImmediate());
