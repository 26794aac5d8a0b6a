import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';

function FailedScreen({ retry }: Readonly<{ retry: () => void }>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Something went wrong`}>
      <StateMessage
        icon={TriangleAlert}
        title={t`This screen could not be shown`}
        message={t`Your data is safe, and the rest of the app still works.`}
        action={{ label: t`Try again`, onPress: retry }}
      >
        <Button kind="plain" label={t`Go to Home`} onPress={() => router.replace('/')} />
      </StateMessage>
    </Screen>
  );
}

/** Keeps an error in one screen from taking down any other. */
export class ScreenBoundary extends Component<Readonly<{ children: ReactNode }>, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <FailedScreen retry={() => this.setState({ hasFailed: false })} />;
  }
}
