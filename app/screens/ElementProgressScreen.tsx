import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AttemptRow } from '@/components/progress/AttemptRow';
import { ElementRow, hasLongCode } from '@/components/progress/ElementRow';
import { ElementStats } from '@/components/progress/ElementStats';
import { ProgressList } from '@/components/progress/ProgressList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SkatingElement } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useAttempts } from '@/hooks/progress/useAttempts';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { summarizeCombinations } from '@/lib/progress/elementSummaries';

function getTitle(element: SkatingElement | undefined): string {
  if (!element) return 'Element';
  return hasLongCode(element) && !element.isCustom ? element.code : element.name;
}

export function ElementProgressScreen({ navigation, route }: RootScreenProps<'ElementProgress'>): ReactElement {
  const { elementId } = route.params;
  const skater = useSelectedSkater();
  const skaterAttempts = useAttempts(skater.id);
  const resolveElement = useElementResolver();
  const { element, attempts, combinations } = useMemo(
    () => ({
      element: resolveElement(elementId),
      attempts: skaterAttempts.filter((attempt) => attempt.elementId === elementId),
      combinations: summarizeCombinations(skaterAttempts, elementId, resolveElement),
    }),
    [skaterAttempts, elementId, resolveElement],
  );

  const header = (
    <ScreenHeader
      title={getTitle(element)}
      subtitle={`${formatCount(attempts.length, 'attempt')} · ${skater.name}`}
      onBack={navigation.goBack}
      action={element && !hasLongCode(element) && <ElementBadge element={element} />}
    />
  );

  if (!element || attempts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="stats-chart" title="No attempts left" message="They were deleted or given another label.">
          <Button label="Back to Progress" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="fill">
      <ProgressList
        data={attempts}
        keyExtractor={({ segment }) => segment.id}
        renderItem={({ item }) => <AttemptRow attempt={item} element={element} />}
      >
        <ElementStats element={element} attempts={attempts} />
        {combinations.length > 0 && (
          <>
            <SectionHeader title="In combinations" />
            <View>
              {combinations.map((summary) => (
                <ElementRow key={summary.element.id} summary={summary} />
              ))}
            </View>
          </>
        )}
        <SectionHeader title="Attempts, newest first" />
      </ProgressList>
    </Screen>
  );
}
