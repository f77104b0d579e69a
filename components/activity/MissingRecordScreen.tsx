import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Replaces a screen whose record was deleted, for example on another device. */
export function MissingRecordScreen({ noun }: { noun: string }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <EmptyState icon="trash" title={`This ${noun} was deleted`} message="It is no longer in the log.">
        <Button label="Back" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
