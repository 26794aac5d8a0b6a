import { arabicText } from '@/domain/collections/item';
import { readReference } from '../reference-data';
import { likeness } from './differences';

export const readKey = (name: string) => readReference(`reference/devotional/${name}.json`);

const LEAST_LIKENESS = 0.55;

function keysByCollection() {
  const labelled = (name) => readKey(name).map((entry, index) => ({ ...entry, label: `${name} ${index + 1}` }));
  const azkar = labelled('morning-evening');
  return {
    morning: azkar.filter(({ when }) => when !== 'evening'),
    evening: azkar.filter(({ when }) => when !== 'morning'),
    'after-prayer': labelled('after-prayer').map((entry) => ({ ...entry, repeat: Number(/\d+/.exec(entry.repeat)) })),
    dua: labelled('daily-duas'),
    kalma: labelled('kalmas'),
    names: labelled('names'),
  };
}

/** Pairs each item with its entry in the keys: by number where they are numbered, or else the likest not yet taken. */
export function pairs(items) {
  const keys = keysByCollection();
  const taken = new Set();
  const matched = Object.entries(keys).flatMap(([collection, entries]) => {
    const ours = items.filter((item) => item.collection === collection);
    if (entries[0].n) return ours.map((item) => ({ item, entry: entries.find(({ n }) => n === item.order) }));
    return ours
      .flatMap((item) => entries.map((entry) => ({ item, entry, score: likeness(arabicText(item), entry.arabic) })))
      .filter(({ score }) => score >= LEAST_LIKENESS)
      .sort((one, other) => other.score - one.score)
      .filter(({ item, entry }) => {
        const names = [item.id, `${collection} ${entry.label}`];
        return names.every((name) => !taken.has(name)) && names.map((name) => taken.add(name));
      })
      .sort((one, other) => one.item.order - other.item.order);
  });

  // The keys have this one among the duas only.
  const worry = matched.find(({ item }) => item.id === 'dua:in-worry').entry;
  matched.push(...items.filter(({ slug }) => slug === 'worry-and-grief').map((item) => ({ item, entry: worry })));

  const used = new Set(matched.map(({ entry }) => entry.label));
  const labels = new Set(Object.values(keys).flatMap((entries) => entries.map(({ label }) => label)));
  return {
    matched,
    unmatched: items.filter((item) => item.collection in keys && !matched.some((pair) => pair.item === item)),
    unusedEntries: [...labels].filter((label) => !used.has(label)),
  };
}
