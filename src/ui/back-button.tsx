import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';

/** A screen opened by a link has nothing behind it, and leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactNode {
  const { t } = useLingui();
  return <IconButton icon={ArrowLeft} mirrored label={t`Back`} onPress={goBack} />;
}
