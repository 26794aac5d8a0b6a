import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runTool } from '../run-tool';
import { fail } from '../fail';

const folder = process.env.REFERENCE_DATA;
if (!folder || !existsSync(join(folder, 'reference')))
  fail('Set REFERENCE_DATA to the folder that holds reference/, samples/ and recitations/.');
runTool('vitest', 'run', '--project', 'reference');
