import { assets } from '@content/messages/assets';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { atom } from 'jotai';
import { bundledFile } from '@/device/bundled-file';
import '@/device/plural-rules';
import type { InterfaceLanguage } from '@/domain/language';
import { remembered } from '@/domain/remembered';
import { currentLocale, languageAtom } from './locale';
import { store } from './store';

i18n.setMessagesCompiler(remembered(compileMessage)).loadAndActivate({ locale: 'en', messages: {} });

/** The language whose messages are in use. It lags the chosen one while those load. */
export const spokenLanguageAtom = atom<InterfaceLanguage>('en');

/** Brings the messages into the chosen language. Work that runs without a screen awaits this before wording anything. */
export async function loadMessages(): Promise<void> {
  const { language, tag } = currentLocale();
  if (language === store.get(spokenLanguageAtom)) return;
  const messages = language === 'en' ? {} : await bundledFile.json<Record<string, string>>(assets[language]);
  if (language !== store.get(languageAtom)) return;
  i18n.loadAndActivate({ locale: language, locales: [tag], messages });
  store.set(spokenLanguageAtom, language);
}

export { i18n };
