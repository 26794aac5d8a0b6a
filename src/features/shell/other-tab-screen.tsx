import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { soleInstance } from '@/device/sole-instance';
import { StateMessage } from '@/ui/state-message';

export function OtherTabScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <StateMessage
      icon={AppWindow}
      title={t`The app is open in another tab`}
      message={t`Everything you did here is saved. One tab at a time keeps your bookmarks and your place in step.`}
      action={{ label: t`Use it here`, onPress: soleInstance.restart }}
    />
  );
}
