import type { ReactElement } from 'react';

import { ExportDetails } from '@/components/studio/ExportDetails';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLog } from '@/hooks/session/useLog';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function StudioExportScreen({ navigation, route }: RootScreenProps<'StudioExport'>): ReactElement {
  const studioExport = useLog((log) => log.studioExports.get(route.params.exportId));
  if (studioExport) return <ExportDetails key={studioExport.id} studioExport={studioExport} />;
  return (
    <Screen header={<ScreenHeader title="Video" onBack={navigation.goBack} />}>
      <EmptyState icon="film" title="This video has been deleted.">
        <Button label="Back to Studio" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
