import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toAyahId } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { EXAMPLES } from '@/domain/tajweed/examples';
import { FAMILY_OF, RULES, type Family, type Rule } from '@/domain/tajweed/rules';
import { QuranText } from '@/parts/quran-text';
import { TajweedRule } from '@/parts/tajweed-rule';
import { useRuleColors } from '@/parts/use-tajweed-colors';
import { tajweedOnAtom } from '@/services/reader-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Toggle } from '@/ui/toggle';

const GROUPS: readonly Readonly<{ title: MessageDescriptor; families: readonly Family[] }>[] = [
  { title: msg`Lengthened`, families: ['necessaryMadd', 'longMadd', 'stopMadd', 'naturalMadd'] },
  { title: msg`Nasal`, families: ['nasal'] },
  { title: msg`Echoed`, families: ['echo'] },
  { title: msg`Silent or merged`, families: ['unspoken'] },
];

function LegendEntry({ rule }: Readonly<{ rule: Rule }>): ReactNode {
  const [surah, number, fromWord, toWord] = EXAMPLES[rule];
  const ayah = toAyahId(surah, number)!;
  const glyphColors = useRuleColors(pageOf(ayah), rule);
  return (
    <View>
      <TajweedRule rule={rule} />
      <QuranText ayah={ayah} fromWord={fromWord} toWord={toWord} size={28} align="center" glyphColors={glyphColors} />
    </View>
  );
}

export function TajweedScreen(): ReactNode {
  const { t } = useLingui();
  const [isOn, setOn] = useAtom(tajweedOnAtom);
  return (
    <Screen title={t`Tajweed colours`}>
      <Section
        footer={t`The colours follow Hafs, reading each ayah through and stopping at its end. They help a student, and do not replace a teacher.`}
      >
        <Toggle
          icon={Palette}
          title={t`Colour the rules`}
          subtitle={t`Tap a word in the reader to see its rules.`}
          value={isOn}
          onChange={setOn}
        />
      </Section>
      {GROUPS.map(({ title, families }) => (
        <Section key={families[0]} title={t(title)}>
          {RULES.filter((rule) => families.includes(FAMILY_OF[rule])).map((rule) => (
            <LegendEntry key={rule} rule={rule} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
