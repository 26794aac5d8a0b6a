import type { Step } from '../step';
import { rabbanaAssetTable } from './asset-table';

/** An empty table, so that the code builds with no recording at hand. The phone commands fill it. */
export const step: Step = { build: (output) => output.file('assets.ts', rabbanaAssetTable()) };
