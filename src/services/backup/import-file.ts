import type { PickedFile } from '@/device/pick-file';
import { MAX_FILE_BYTES, skip, type Found, type Refusal, type Skipped } from '@/domain/backup/found';
import { readBackupFile } from '@/domain/backup/read-file';
import { databaseStateAtom, reportFailedSave } from '../db/problems';
import { startNewDatabase } from '../db/recovery';
import { commitWithValues, mirrorStoredValues } from '../db/stored-value';
import { store } from '../store';
import { PARTS } from './contents';
import { TOPICS, type Plan, type Topic } from './part';

export type TopicCounts = Readonly<{ topic: Topic; found: number; added: number; differing: number }>;

export type Preview = Readonly<{ found: Found; topics: readonly TopicCounts[]; skipped: readonly Skipped[] }>;

async function plansFor(found: Found): Promise<Plan[]> {
  // A value that only the database still has must count as the user's own.
  await mirrorStoredValues();
  return Promise.all(PARTS.map(async ({ topic, plan }) => ({ topic, ...(await plan(found)) })));
}

function countsOf(topic: Topic, plans: readonly Plan[]): TopicCounts {
  const sum = (count: (plan: Plan) => number): number =>
    plans.reduce((total, plan) => total + (plan.topic === topic ? count(plan) : 0), 0);
  return {
    topic,
    found: sum((plan) => plan.foundCount),
    added: sum((plan) => plan.additions.length),
    differing: sum((plan) => plan.replacements.length),
  };
}

/** What importing the file would do. It changes nothing. */
export async function previewFile(file: PickedFile): Promise<Preview | Refusal> {
  if (file.sizeBytes > MAX_FILE_BYTES) return 'too-large';
  const found = readBackupFile(await file.text());
  if (typeof found === 'string') return found;
  const plans = await plansFor(found);
  const unknown = Object.keys({ ...found.lists, ...found.values }).filter((key) =>
    PARTS.every(({ name }) => name !== key),
  );
  return {
    found,
    topics: TOPICS.map((topic) => countsOf(topic, plans)).filter((counts) => counts.found > 0),
    skipped: [
      ...found.skipped,
      ...plans.flatMap((plan) => plan.skipped),
      ...unknown.map((key) => skip('unknown', key)),
    ],
  };
}

/**
 * Merges a file in one transaction, against the data as it is now and not as it was previewed. A database that
 * cannot be used is set aside first. False means that it failed, which the user has been told.
 */
export async function importFound(found: Found, replacing: ReadonlySet<Topic>): Promise<boolean> {
  if (['newer', 'unreadable'].includes(store.get(databaseStateAtom)) && !(await startNewDatabase())) return false;
  const writes = (await plansFor(found)).map((plan) => plan.writes(replacing.has(plan.topic)));
  const tables = writes.flatMap(({ table }) => table ?? []);
  const values = writes.flatMap(({ value }) => value ?? []);
  if (!(await commitWithValues(tables, values))) return false;
  try {
    for (const { afterCommit } of writes) afterCommit?.();
    return true;
  } catch (error) {
    reportFailedSave(error);
    return false;
  }
}
