import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, useState, type ReactNode } from 'react';
import { offlineCache } from '@/device/offline-cache';
import { Row } from '@/ui/row';

export function OfflineStatus(): ReactNode {
  const { t } = useLingui();
  const [isReady, setReady] = useState<boolean>();
  useEffect(() => {
    if (isReady === undefined) void offlineCache.prepare().then(setReady);
  }, [isReady]);

  if (isReady === undefined) return <Row icon={CloudDownload} title={t`Saving the app for offline use…`} />;
  if (isReady) return <Row testID="offline-ready" icon={CircleCheck} title={t`Ready to use offline`} />;
  return (
    <Row
      icon={CloudAlert}
      tone="danger"
      title={t`Not saved for offline use`}
      subtitle={t`It takes a connection, some free space, and an address that starts with https. Tap to try again.`}
      onPress={() => setReady(undefined)}
    />
  );
}
