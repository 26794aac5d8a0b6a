import '@expo/metro-runtime';
// This sets up the loading of chunks.
import 'expo';
import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import type { ComponentProps, ComponentType } from 'react';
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

renderRootComponent(() => <ExpoRoot context={routes} />);
