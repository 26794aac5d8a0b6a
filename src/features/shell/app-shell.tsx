import { I18nProvider } from '@lingui/react';
import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontsReady } from '@/device/fonts';
import { soleInstance } from '@/device/sole-instance';
import { matchSystemChrome } from '@/device/system-chrome';
import { systemTheme } from '@/device/system-theme';
import { themeChoiceAtom } from '@/services/appearance';
import { languageAtom } from '@/services/locale';
import { i18n, loadMessages, spokenLanguageAtom } from '@/services/messages';
import { Directed } from '@/ui/directed';
import { ThemeContext, themeFor, type Theme } from '@/ui/theme';
import { NoticeToast } from './notice-toast';
import { OtherTabScreen } from './other-tab-screen';
import { Runners, type RunnerLoader } from './runners';

function useChosenTheme(): Theme {
  const choice = useAtomValue(themeChoiceAtom);
  const language = useAtomValue(spokenLanguageAtom);
  const ofSystem = useSyncExternalStore(systemTheme.watch, systemTheme.isDark) ? 'night' : 'light';
  const name = choice === 'system' ? ofSystem : choice;
  return useMemo(() => themeFor(name, language), [name, language]);
}

/** False only before the first screen. If the messages cannot be read, the interface is in English. */
function useMessagesReady(): boolean {
  const language = useAtomValue(languageAtom);
  const [isReady, setReady] = useState(useAtomValue(spokenLanguageAtom) === language);
  useEffect(() => {
    void loadMessages()
      .catch(console.warn)
      .then(() => setReady(true));
  }, [language]);
  return isReady;
}

type Props = Readonly<{ runners: readonly RunnerLoader[]; children: ReactNode }>;

/** What every screen stands in: language, direction, theme and notices. */
export function AppShell({ runners, children }: Props): ReactNode {
  const theme = useChosenTheme();
  const { colors, isDark, language, direction } = theme;
  useEffect(
    () => matchSystemChrome({ background: colors.background, isDark, language, direction }),
    [colors, isDark, language, direction],
  );
  if ([useFontsReady(), useMessagesReady()].includes(false)) return null;

  return (
    <I18nProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <LocaleProvider direction={direction}>
          <Directed direction={direction} style={[styles.app, { backgroundColor: colors.background }]}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {soleInstance.hasSteppedAside ? (
              <OtherTabScreen />
            ) : (
              <>
                {children}
                <NoticeToast />
                <Runners loaders={runners} />
              </>
            )}
          </Directed>
        </LocaleProvider>
      </ThemeContext>
    </I18nProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
