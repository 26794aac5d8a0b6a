import { addColumns, createTable, schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import { databases, dieAfterCalls, killProcess } from 'expo-sqlite';
import { dumpDatabase } from '@test/import-and-export';
import { connect } from './connection';
import { defineTable } from './table';

const notes = defineTable('notes', { text: 'string' });
const colouredNotes = defineTable('notes', { text: 'string', colour: 'string?' });
const folders = defineTable('folders', { name: 'string' });

const toSecond = {
  toVersion: 2,
  steps: [addColumns({ table: 'notes', columns: [{ name: 'colour', type: 'string', isOptional: true }] })],
};
const toThird = {
  toVersion: 3,
  steps: [createTable({ name: 'folders', columns: [{ name: 'name', type: 'string' }] })],
};
const schema = (version, tables, migrations) => ({ version, tables, migrations: schemaMigrations({ migrations }) });
const FIRST = schema(1, [notes], []);
const THIRD = schema(3, [colouredNotes, folders], [toSecond, toThird]);

const state = () => [databases.get('app.db').get('pragma user_version'), dumpDatabase('app.db')];

beforeEach(async () => {
  databases.clear();
  await (await connect('app', FIRST)).write([{ table: notes, put: [{ id: 'a', text: 'kept' }] }]);
});

async function expectMigrated() {
  const connection = await connect('app', THIRD);
  await connection.write([{ table: folders, put: [{ id: 'f', name: 'new' }] }]);
  expect(await connection.read(colouredNotes)).toEqual([{ id: 'a', text: 'kept', colour: null }]);
  expect(await connection.read(folders)).toEqual([{ id: 'f', name: 'new' }]);
  expect(state()[0]).toEqual({ user_version: 3 });
}

test('two migrations in a row keep the rows', expectMigrated);

test.each([
  [
    'fails half-way',
    schema(3, THIRD.tables, [toSecond, { toVersion: 3, steps: [unsafeExecuteSql('drop table absent;')] }]),
  ],
  ['is missing, where WatermelonDB would reset', schema(3, THIRD.tables, [toThird])],
])('a migration that %s leaves the database as it was', async (_, broken) => {
  const before = state();
  await expect(connect('app', broken)).rejects.toThrow();
  expect(state()).toEqual(before);
  await expectMigrated();
});

test.each([1, 2, 3, 4])('a kill after call %d of a migration loses nothing', async (calls) => {
  dieAfterCalls(calls);
  void connect('app', THIRD);
  await new Promise((resume) => setTimeout(resume));
  killProcess();
  await expectMigrated();
});

test('an older app leaves a newer database as it was', async () => {
  await expectMigrated();
  const before = state();
  expect(await connect('app', FIRST)).toBe('newer');
  expect(state()).toEqual(before);
});
