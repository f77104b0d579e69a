import type { ReactElement } from 'react';

import { LogDownloadState } from '@/components/log/LogDownloadState';
import { ProgressDashboard } from '@/components/progress/ProgressDashboard';
import { SkaterSwitcherButton } from '@/components/skaters/SkaterSwitcherButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAttempts } from '@/hooks/progress/useAttempts';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectActivitiesOfSkater } from '@/lib/log/selectors';

function NoAttempts({ skaterId }: { skaterId: string }): ReactElement {
  const navigation = useRootNavigation();
  const isDownloaded = useLog((log) => log.isDownloaded);
  const activityId = useLog((log) => selectActivitiesOfSkater(log, skaterId)[0]?.id);

  if (!isDownloaded) return <LogDownloadState />;
  return (
    <EmptyState
      icon="stats-chart"
      title="No attempts yet"
      message="Label a jump or spin in a clip, and watch it improve here."
    >
      {activityId === undefined ? (
        <Button label="Record a session" icon="videocam" onPress={() => navigation.navigate('Record')} />
      ) : (
        <Button
          label="Label the latest session"
          icon="pricetag"
          onPress={() => navigation.navigate('ActivityDetails', { activityId })}
        />
      )}
    </EmptyState>
  );
}

export function ProgressTab(): ReactElement {
  const skaterId = useSelectedSkater().id;
  const attempts = useAttempts(skaterId);
  const hasAttempts = attempts.length > 0;
  return (
    <Screen
      header={<ScreenHeader title="Progress" action={<SkaterSwitcherButton />} />}
      layout={hasAttempts ? 'fill' : 'scroll'}
    >
      {hasAttempts ? <ProgressDashboard attempts={attempts} /> : <NoAttempts skaterId={skaterId} />}
    </Screen>
  );
}
