import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatBytes } from '@/domain/formatting';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useSetting } from '@/hooks/session/useSetting';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';

/** Renders nothing unless the `isWifiOnly` setting is delaying an upload. */
export function WifiWaitNotice(): ReactNode {
  const [, setIsWifiOnly] = useSetting('isWifiOnly');
  const { clipCount, clipBytes } = useUnsentWork();
  const isWaitingForWifi = useSessionSelection(({ uploads }) => uploads.getState().pauseReason === 'wifi');
  if (!isWaitingForWifi || clipCount === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="wifi"
      title="Uploads are waiting for Wi-Fi"
      message={`Uploading now would use ${formatBytes(clipBytes)} of mobile data.`}
    >
      <Button label="Turn off Wi-Fi only" variant="secondary" shape="pill" onPress={() => setIsWifiOnly(false)} />
    </Notice>
  );
}
