import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@content': folder('assets/content'), '@test': folder('test') } },
  test: {
    globals: true,
    maxWorkers: '100%',
    setupFiles: ['test/vitest-set-up.ts'],
    testTimeout: 120_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src/domain,pipeline,server,scripts,plugins}/**/*.test.ts'] } },
      { extends: true, test: { name: 'reference', include: ['reference/**/*.test.ts'] } },
    ],
  },
});
