import { itemsOf } from '@/domain/collections/item';
import type { WallpaperId } from '@/domain/wallpapers';
import { collectionItems } from '../collections/items';
import { PALETTES, type Palette } from './palettes';
import type { PatternName } from './patterns';
import { alphabet, kalmas, stopSigns } from './sheets';
import { divineName, verse } from './verses';

type Draw = (palette: Palette) => string;

/** `repeats` is how often the pattern fits across the picture. */
export type Design = readonly [palette: Palette, pattern: PatternName, repeats: number, draw: Draw];

const items = collectionItems();
const name = (order: number): Draw => divineName.bind(null, itemsOf(items, 'names')[order - 1]!);
const ayah = (settings: Parameters<typeof verse>[0]): Draw => verse.bind(null, settings);
const { emerald, midnight, black, ivory, teal, plum, clay, sage } = PALETTES;

export const DESIGNS: Readonly<Record<WallpaperId, Design>> = {
  'hearts-find-rest': [
    emerald,
    'eightfold',
    3,
    ayah({
      words: { from: '13:28', firstWord: 7 },
      english: ['Truly, in the remembrance of Allah', 'hearts find rest.'],
      size: 160,
      frame: 'arch',
    }),
  ],
  'with-hardship-ease': [
    clay,
    'sixfold',
    5,
    ayah({ words: { from: '94:6' }, english: ['Truly, with hardship comes ease.'], size: 140, frame: 'tablet' }),
  ],
  'ar-rahman': [midnight, 'twelvefold', 3, name(1)],
  'increase-my-knowledge': [
    ivory,
    'twelvefold',
    3,
    ayah({
      words: { from: '20:114', firstWord: 14 },
      english: ['And say, “My Lord,', 'increase me in knowledge.”'],
      size: 190,
      frame: 'arch',
    }),
  ],
  'i-am-near': [
    black,
    'eightfold',
    3,
    ayah({
      words: { from: '2:186', lastWord: 6 },
      english: ['When My servants ask you about Me,', 'I am near.'],
      size: 140,
      frame: 'arch',
    }),
  ],
  'as-salam': [sage, 'eightfold', 3, name(5)],
  'allah-is-enough': [
    teal,
    'twelvefold',
    3,
    ayah({
      words: { from: '3:173', firstWord: 14 },
      english: ['Allah is enough for us,', 'and He is the best of guardians.'],
      size: 170,
      frame: 'tablet',
    }),
  ],
  'al-wadud': [plum, 'sixfold', 5, name(47)],
  'good-in-both-worlds': [
    midnight,
    'sixfold',
    5,
    ayah({
      words: { from: '2:201', firstWord: 4 },
      english: [
        'Our Lord, give us good in this world',
        'and good in the Hereafter, and protect us',
        'from the punishment of the Fire.',
      ],
      size: 112,
      frame: 'arch',
    }),
  ],
  'remember-me': [
    black,
    'twelvefold',
    3,
    ayah({
      words: { from: '2:152', lastWord: 2 },
      english: ['So remember Me; I will remember you.'],
      size: 140,
      frame: 'tablet',
    }),
  ],
  alphabet: [ivory, 'eightfold', 5, alphabet],
  'stop-signs': [emerald, 'sixfold', 6, stopSigns],
  'kalmas-first': [teal, 'eightfold', 5, kalmas.bind(null, itemsOf(items, 'kalma').slice(0, 4), 58)],
  'kalmas-last': [plum, 'eightfold', 5, kalmas.bind(null, itemsOf(items, 'kalma').slice(4), 55)],
};
