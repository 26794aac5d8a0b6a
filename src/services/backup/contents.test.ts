import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_BACKUP } from '@test/sample-backup';
import { SCHEMA } from '../db/schema';
import { definedKeys } from '../db/stored-value';
import { LEFT_OUT, PARTS } from './contents';

jest.mock('../db/stored-value', () => {
  const real = jest.requireActual('../db/stored-value');
  const definedKeys = [];
  const storedValue = (definition) => {
    definedKeys.push(definition.key);
    return real.storedValue(definition);
  };
  return { ...real, definedKeys, storedValue };
});

const sources = readdirSync('src', { recursive: true }).filter(
  (path) => /\.tsx?$/.test(path) && !/\.test\.|__mocks__/.test(path),
);
const sourcesWith = (pattern) => sources.filter((path) => pattern.test(readFileSync(join('src', path), 'utf8')));
const inBackup = PARTS.map(({ name }) => name);

test('every table and stored value is in the backup or left out for a reason, and none twice', () => {
  for (const path of sourcesWith(/\bstoredValue[<(]/)) require(join(process.cwd(), 'src', path));
  const stored = [...SCHEMA.tables.map(({ name }) => name), ...definedKeys];
  // The place has a file of its own.
  stored.push('place');
  expect([...inBackup, ...Object.keys(LEFT_OUT)].sort()).toEqual(stored.sort());
});

test('nothing is stored by any other way', () => {
  expect(sourcesWith(/(quickStore\.set|privateFile\.write)\(/).sort()).toEqual([
    'services/db/database.ts',
    'services/db/stored-value.ts',
    'services/prayer/place.ts',
  ]);
});

test('the sample, which the round trip and the fixtures start from, has every part', () => {
  const { lists, values } = SAMPLE_BACKUP;
  expect(['bookmarks', ...Object.keys(lists), ...Object.keys(values)].sort()).toEqual([...inBackup].sort());
});
