import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { parse } from 'yaml';
import { BOOKS, OCCASIONS, type Source } from '@/domain/collections/item';
import { countSchema, rangeSchema } from './passages';

const text = v.pipe(v.string(), v.nonEmpty());

/** Such as "Bukhari 844; Muslim". */
const sourcesSchema = v.pipe(
  text,
  v.transform((line) =>
    line.split(';').map((citation) => {
      const [, book, number] = /^(.*?)(?: (\d+))?$/.exec(citation.trim())!;
      return { book, ...(number && { number: Number(number) }) };
    }),
  ),
  v.array(v.object({ book: v.picklist(BOOKS), number: v.optional(countSchema) })),
) as v.GenericSchema<string, Source[]>;

const rendering = { translit: text, translation: text };

const entrySchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z-]+$/)),
  when: v.optional(v.picklist(['morning', 'evening'])),
  sameAs: v.optional(text),
  arabic: v.optional(v.union([text, v.array(v.union([text, rangeSchema]))])),
  translit: v.optional(text),
  translation: v.optional(text),
  source: v.optional(sourcesSchema),
  repeat: v.optional(countSchema, 1),
});
export type Entry = v.InferOutput<typeof entrySchema>;

const SCHEMAS = {
  azkar: v.array(entrySchema),
  'after-prayer': v.array(entrySchema),
  duas: v.record(v.picklist(OCCASIONS), v.array(entrySchema)),
  kalmas: v.array(entrySchema),
  rabbanas: v.array(v.strictObject(rendering)),
  names: v.array(v.strictObject({ arabic: text, ...rendering, meaning: text, ayah: v.optional(text) })),
};

export function readDataFile<Name extends keyof typeof SCHEMAS>(
  name: Name,
  yaml = readFileSync(`data/collections/${name}.yaml`, 'utf8'),
): v.InferOutput<(typeof SCHEMAS)[Name]> {
  const result = v.safeParse(SCHEMAS[name], parse(yaml));
  if (!result.success) throw new Error(`data/collections/${name}.yaml is not valid:\n${v.summarize(result.issues)}`);
  return result.output;
}
