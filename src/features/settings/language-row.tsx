import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '@/domain/language';
import { languageChoiceAtom } from '@/services/locale';
import { ChoiceRow } from '@/ui/choice-row';

const OWN_NAMES: Record<InterfaceLanguage, string> = {
  en: 'English',
  ar: 'العربية',
  ur: 'اردو',
  id: 'Bahasa Indonesia',
};

export function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const [choice, setChoice] = useAtom(languageChoiceAtom);
  return (
    <ChoiceRow<typeof choice>
      icon={Languages}
      label={t`Language`}
      value={choice}
      onChange={setChoice}
      options={[
        { value: 'system', label: t`Same as the device` },
        ...INTERFACE_LANGUAGES.map((value) => ({ value, label: OWN_NAMES[value] })),
      ]}
    />
  );
}
