import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAGES_PER_CHUNK } from '@/domain/mushaf/mushaf-data';

const MUSHAF = 'assets/assets/content/mushaf';

/** A link to a page fetches what it takes to draw it while the app's code is still loading. */
function preloader(folder: string): string {
  const files = readdirSync(join(folder, MUSHAF));
  const named = (name: string): string | undefined => files.find((file) => file.startsWith(`${name}.`));
  const chunks = files.filter((file) => file.startsWith('pages')).map((_, chunk) => named(`pages${chunk}`));
  return `<script>{
  const page = /^\\/page\\/(\\d+)$/.exec(location.pathname)?.[1];
  const chunk = ${JSON.stringify(chunks)}[Math.floor((page - 1) / ${PAGES_PER_CHUNK})];
  for (const file of chunk ? [chunk, '${named('glyphs')}', '${named('hafs')}'] : []) {
    document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'fetch', crossOrigin: '', href: '/${MUSHAF}/' + file }));
  }
}</script>`;
}

/** The router sorts its routes by locale, and the first such comparison loads tables. This does so during the wait. */
const COLLATOR = `<script>'a'.localeCompare('b')</script>`;

export function tunePage(folder: string): void {
  const path = join(folder, 'index.html');
  writeFileSync(
    path,
    readFileSync(path, 'utf8').replace('</head>', () => `${preloader(folder)}${COLLATOR}</head>`),
  );
}
