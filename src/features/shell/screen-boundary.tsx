import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { soleInstance } from '@/device/sole-instance';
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

type State = Readonly<{ failure?: Readonly<{ error: unknown }> }>;

/** Keeps an error in one screen from taking down any other. */
export class ScreenBoundary extends Component<Readonly<{ children: ReactNode }>, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  private readonly retry = (): void => {
    // React remembers a screen whose code did not arrive, as after an update of the web app, until the page is loaded anew.
    if ((this.state.failure?.error as Error | null)?.name === 'AsyncRequireError') soleInstance.restart();
    else this.setState({ failure: undefined });
  };

  override render(): ReactNode {
    return this.state.failure ? <FailedScreen retry={this.retry} /> : this.props.children;
  }
}
