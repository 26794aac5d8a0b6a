#!/usr/bin/env node
await import(new URL('../packed/host.mjs', import.meta.url).href);
