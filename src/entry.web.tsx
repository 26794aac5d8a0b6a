import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType } from 'react';
import { pageOf } from '@/domain/quran/pages';
import { parseReaderLink } from '@/features/reader/reader-link';
import { loadMessages } from '@/services/messages';
import { loadPage } from '@/services/mushaf';
import { lazyPart } from '@/ui/lazy-part';

type Routes = ComponentProps<typeof ExpoRoot>['context'];
declare const require: { context: (folder: string, deep: boolean, files: RegExp, mode: 'sync' | 'lazy') => Routes };

// The layouts and the reader come with the entry, and every other screen is a chunk of its own. The router's own
// async routes would load layout, layout and screen one after the other, each behind Suspense's 300 ms.
const eager = require.context('./app', true, /(_layout|^\.\/(page|ayah)\/.*)\.tsx$/, 'sync');
const lazy = require.context('./app', true, /^\.\/(?!page\/|ayah\/)(?!.*_layout).*\.tsx$/, 'lazy');

const screens = new Map(
  lazy
    .keys()
    .map((key) => [
      key,
      { default: lazyPart(async () => (await lazy<Promise<{ default: ComponentType }>>(key)).default) },
    ]),
);
const routes = Object.assign((key: string) => screens.get(key) ?? eager(key), {
  keys: () => [...eager.keys(), ...lazy.keys()],
}) as Routes;

const READER_PATH = /^\/(?:page\/(?<page>\d+)|ayah\/(?<surah>\d+)\/(?<ayah>\d+))$/;
const link = parseReaderLink(READER_PATH.exec(location.pathname)?.groups ?? {});

// With these at hand the first render is the whole screen. What fails is tried again by the screen that needs it.
const content = Promise.allSettled([loadMessages(), !('kind' in link) && loadPage(pageOf(link.ayah))]);
const app = <ExpoRoot context={routes} />;
void content.then(() => registerRootComponent(() => app));
