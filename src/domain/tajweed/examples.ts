import type { Rule } from './rules';

/** A place where each rule is plain to see. */
export const EXAMPLES: Readonly<
  Record<Rule, readonly [surah: number, ayah: number, fromWord: number, toWord: number]>
> = {
  madd_6: [1, 7, 8, 9],
  madd_muttasil: [110, 1, 1, 2],
  madd_munfasil: [108, 1, 1, 2],
  madd_246: [1, 2, 3, 4],
  madd_2: [1, 4, 1, 2],
  ghunnah: [114, 6, 1, 2],
  ikhfa: [113, 2, 1, 2],
  ikhfa_shafawi: [105, 4, 1, 2],
  iqlab: [2, 27, 5, 6],
  idghaam_ghunnah: [99, 7, 1, 2],
  idghaam_shafawi: [106, 4, 2, 3],
  qalqalah: [112, 3, 1, 2],
  hamzat_wasl: [1, 1, 1, 2],
  lam_shamsiyyah: [91, 1, 1, 1],
  silent: [2, 5, 1, 1],
  idghaam_no_ghunnah: [2, 5, 4, 5],
  idghaam_mutajanisayn: [2, 256, 5, 6],
  idghaam_mutaqaribayn: [23, 118, 1, 2],
};
