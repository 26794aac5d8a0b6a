#!/usr/bin/env node
import { existsSync } from 'node:fs';

const host = new URL('../packed/host.mjs', import.meta.url);
if (!existsSync(host)) {
  console.error('The app was not built. An install from git builds it, if npm may run the package’s `prepare` script.');
  console.error('In a checkout, run `npm start`.');
  process.exit(1);
}
await import(host.href);
