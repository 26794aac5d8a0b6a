import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAMILY_OF, type Rule } from '@/domain/tajweed/rules';
import { Row } from '@/ui/row';
import { TAJWEED_COLORS } from '@/ui/tajweed-colors';
import { radius, useTheme } from '@/ui/theme';

const WORDING: Readonly<Record<Rule, readonly [name: MessageDescriptor, line: MessageDescriptor]>> = {
  madd_6: [msg`Madd lazim`, msg`Hold for six counts, before a shadda or a fixed sukun.`],
  madd_muttasil: [msg`Madd muttasil`, msg`Hold for four or five counts, before a hamza in the same word.`],
  madd_munfasil: [msg`Madd munfasil`, msg`Hold for four or five counts, before a hamza that begins the next word.`],
  madd_246: [msg`Madd arid or leen`, msg`Hold for two, four or six counts when you stop on this word.`],
  madd_2: [msg`Natural madd`, msg`Hold the small alif, waw or ya for two counts.`],
  ghunnah: [msg`Ghunnah`, msg`Hold a doubled noon or meem in the nose for two counts.`],
  ikhfa: [msg`Ikhfa`, msg`Conceal the noon or tanween, with a nasal sound of two counts.`],
  ikhfa_shafawi: [msg`Ikhfa shafawi`, msg`Conceal the meem before ba, with a nasal sound of two counts.`],
  iqlab: [msg`Iqlab`, msg`Turn the noon or tanween into a concealed meem before ba, with a nasal sound.`],
  idghaam_ghunnah: [
    msg`Idgham with ghunnah`,
    msg`Merge the noon or tanween into ya, noon, meem or waw, with a nasal sound.`,
  ],
  idghaam_shafawi: [msg`Idgham shafawi`, msg`Merge the meem into the next meem, with a nasal sound.`],
  qalqalah: [msg`Qalqalah`, msg`Let qaf, ta, ba, jeem or dal echo when it has a sukun or you stop on it.`],
  hamzat_wasl: [msg`Hamzat al-wasl`, msg`Speak this alif only when you begin with it.`],
  lam_shamsiyyah: [msg`Lam shamsiyyah`, msg`Skip the lam of the article and double the letter after it.`],
  silent: [msg`Silent letter`, msg`This letter is written but not spoken.`],
  idghaam_no_ghunnah: [
    msg`Idgham without ghunnah`,
    msg`Merge the noon or tanween into lam or ra, with no nasal sound.`,
  ],
  idghaam_mutajanisayn: [
    msg`Idgham mutajanisayn`,
    msg`Merge the letter into the next, which is made at the same place. A merged ط keeps its heaviness.`,
  ],
  idghaam_mutaqaribayn: [msg`Idgham mutaqaribayn`, msg`Merge the letter into the next, which is made close by.`],
};

/** A rule's colour, name and one line on how to recite it. */
export function TajweedRule({ rule }: Readonly<{ rule: Rule }>): ReactNode {
  const { t } = useLingui();
  const backgroundColor = TAJWEED_COLORS[useTheme().name][FAMILY_OF[rule]];
  const [name, line] = WORDING[rule];
  return <Row leading={<View style={[styles.swatch, { backgroundColor }]} />} title={t(name)} subtitle={t(line)} />;
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 20, borderRadius: radius.round } });
