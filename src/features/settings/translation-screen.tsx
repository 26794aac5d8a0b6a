import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { TRANSLATION_IDS, TRANSLATIONS, type TranslationId } from '@/domain/quran/translations';
import { activeTranslationAtom, secondTranslationAtom, showTransliterationAtom } from '@/services/translations';
import { Choice, type Option } from '@/ui/choice';
import { ChoiceRow } from '@/ui/choice-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Toggle } from '@/ui/toggle';

export function TranslationScreen(): ReactNode {
  const { t } = useLingui();
  const [active, setActive] = useAtom(activeTranslationAtom);
  const [second, setSecond] = useAtom(secondTranslationAtom);
  const [showsTransliteration, setShowsTransliteration] = useAtom(showTransliterationAtom);
  const options: Option<TranslationId | null>[] = [
    ...TRANSLATION_IDS.map((value) => {
      const { languageName, title } = TRANSLATIONS[value];
      return { value, label: languageName, description: t`${title} · Installed` };
    }),
    { value: null, label: t`None` },
  ];
  return (
    <Screen title={t`Translation Settings`}>
      <Section title={t`Translation`}>
        <Choice label={t`Translation`} options={options} value={active} onChange={setActive} />
      </Section>
      <Section title={t`Also show`}>
        <ChoiceRow
          label={t`Second translation`}
          options={options.filter(({ value }) => value === null || value !== active)}
          value={second === active ? null : second}
          onChange={setSecond}
        />
        <Toggle
          title={t`Transliteration`}
          subtitle={t`The Arabic in Latin letters`}
          value={showsTransliteration}
          onChange={setShowsTransliteration}
        />
      </Section>
    </Screen>
  );
}
