import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { TRANSLATIONS } from '@/domain/quran/translations';
import { activeTranslationAtom } from '@/services/translations';
import { Button } from '@/ui/button';
import { StateMessage } from '@/ui/state-message';

export function NoHits(): ReactNode {
  const { t } = useLingui();
  const translation = useAtomValue(activeTranslationAtom);
  const language = translation ? TRANSLATIONS[translation].languageName : '';
  const message = translation
    ? t`Search covers the Arabic text and your translation (${language}). Try fewer words, part of a word, or a place such as 2:255.`
    : t`Search covers the Arabic text. Try fewer words or part of a word, or choose a translation to search it too.`;
  return (
    <StateMessage icon={SearchX} title={t`Nothing found`} message={message}>
      <Button kind="secondary" label={t`Choose a translation`} onPress={() => router.push('/settings/translation')} />
    </StateMessage>
  );
}
