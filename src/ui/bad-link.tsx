import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { Screen } from './screen';
import { StateMessage } from './state-message';

/** The screen for a link with a bad parameter, or to nowhere. */
export function BadLink({ message }: Readonly<{ message?: string }>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Not found`}>
      <StateMessage
        icon={Link2Off}
        title={t`This link leads nowhere`}
        message={message ?? t`It may be mistyped or cut short.`}
        action={{ label: t`Go to Home`, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
