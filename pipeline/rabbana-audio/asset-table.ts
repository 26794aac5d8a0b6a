import type { RabbanaIndex } from '@/domain/audio/catalogue';

/** The module through which Metro bundles the Rabbana clips into a phone's app. */
export function rabbanaAssetTable(index?: RabbanaIndex): string {
  const rows = index?.clips.map(({ file }) => `  '${file}': () => require('./${file}'),\n`) ?? [];
  return `export const index = ${JSON.stringify(index)};\nexport const assets: Record<string, () => number> = {\n${rows.join('')}};\n`;
}
