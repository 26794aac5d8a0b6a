import type { CollectionId, CollectionItem, Occasion } from '@/domain/collections/item';
import { readDataFile, type Entry } from './data-files';
import { ayahNamed, wordsAcross, wordsIn } from './passages';
import { RABBANA_RANGES } from './rabbana-ranges';

type Content = Omit<CollectionItem, 'id' | 'collection' | 'order' | 'slug'> & { slug?: string };

function numbered(collection: CollectionId, contents: readonly Content[]): CollectionItem[] {
  return contents.map(({ slug: named, ...content }, index) => {
    const slug = named ?? String(index + 1);
    return { id: `${collection}:${slug}`, slug, collection, order: index + 1, ...content };
  });
}

function contentOf(entry: Entry & { occasion?: Occasion }, all: readonly Entry[]): Content {
  const { id: slug, sameAs = slug, source: sources = [], repeat, occasion } = entry;
  if (all.filter(({ id }) => id === slug).length > 1) throw new Error(`Two entries have the id ${slug}.`);
  const { arabic: written, translit, translation } = all.find(({ id }) => id === sameAs) ?? {};
  if (!written || !translit || !translation) {
    throw new Error(`The entry ${slug} needs arabic, translit and translation, or sameAs an entry that has them.`);
  }
  const arabic = [written]
    .flat()
    .flatMap((part): Content['arabic'] => (typeof part === 'string' ? [part] : wordsIn(part)));
  const isQuranOnly = arabic.every((part) => typeof part !== 'string');
  if (sources.length === 0 && !isQuranOnly) throw new Error(`The entry ${slug} needs a source.`);
  return { slug, arabic, translit, translation, sources, repeat, occasion };
}

function rabbanas(): Content[] {
  return readDataFile('rabbanas').map((rendering, index) => {
    const range = RABBANA_RANGES[index];
    if (!range) throw new Error(`Rabbana ${index + 1} has no range of words.`);
    return { ...rendering, arabic: wordsAcross(range.ayahs, range.firstWord, range.lastWord), sources: [], repeat: 1 };
  });
}

function names(): Content[] {
  return readDataFile('names').map(({ arabic, ayah, ...name }) => ({
    ...name,
    arabic: [arabic],
    foundIn: ayah === undefined ? undefined : ayahNamed(ayah),
    sources: [{ book: 'Tirmidhi' }],
    repeat: 1,
  }));
}

/** Every item of every collection, from the files in `data/collections/` and the Quran text. */
export function collectionItems(): CollectionItem[] {
  const [azkar, afterPrayer, kalmas] = [readDataFile('azkar'), readDataFile('after-prayer'), readDataFile('kalmas')];
  const duas = Object.entries(readDataFile('duas')).flatMap(([occasion, entries]) =>
    entries.map((entry) => ({ ...entry, occasion: occasion as Occasion })),
  );
  const all = [...azkar, ...afterPrayer, ...duas, ...kalmas];
  const collect = (collection: CollectionId, entries: readonly Entry[]): CollectionItem[] =>
    numbered(
      collection,
      entries.filter(({ when = collection }) => when === collection).map((entry) => contentOf(entry, all)),
    );
  return [
    ...collect('morning', azkar),
    ...collect('evening', azkar),
    ...collect('after-prayer', afterPrayer),
    ...collect('dua', duas),
    ...numbered('rabbana', rabbanas()),
    ...collect('kalma', kalmas),
    ...numbered('names', names()),
  ];
}
