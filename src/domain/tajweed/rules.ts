/** The rules, in the order of the legend, each with the family whose colour it takes. */
export const FAMILY_OF = {
  madd_6: 'necessaryMadd',
  madd_muttasil: 'longMadd',
  madd_munfasil: 'longMadd',
  madd_246: 'stopMadd',
  madd_2: 'naturalMadd',
  ghunnah: 'nasal',
  ikhfa: 'nasal',
  ikhfa_shafawi: 'nasal',
  iqlab: 'nasal',
  idghaam_ghunnah: 'nasal',
  idghaam_shafawi: 'nasal',
  qalqalah: 'echo',
  hamzat_wasl: 'unspoken',
  lam_shamsiyyah: 'unspoken',
  silent: 'unspoken',
  idghaam_no_ghunnah: 'unspoken',
  idghaam_mutajanisayn: 'unspoken',
  idghaam_mutaqaribayn: 'unspoken',
} as const;

export type Rule = keyof typeof FAMILY_OF;
export type Family = (typeof FAMILY_OF)[Rule];

export const RULES = Object.keys(FAMILY_OF) as Rule[];
