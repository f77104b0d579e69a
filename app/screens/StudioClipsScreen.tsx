import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipSuggestions } from '@/components/studio/ClipSuggestions';
import { ClipTile, TILE_GAP } from '@/components/studio/ClipTile';
import { DateRangeSheet } from '@/components/studio/DateRangeSheet';
import { FilterChip } from '@/components/studio/FilterChip';
import { SelectionFooter } from '@/components/studio/SelectionFooter';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { outcomeSchema } from '@/domain/records/log';
import { formatDateRange, formatShortDateRange } from '@/domain/studio/dateRange';
import { MAX_CLIP_COUNT } from '@/domain/studio/limits';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useClipSelection } from '@/hooks/studio/useClipSelection';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import { showToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';
import { filterClips, listElementUsages, NO_FILTER } from '@/lib/studio/clipLibrary';
import { getFullDateRange } from '@/lib/studio/studioDraft';

const COLUMN_COUNT = 3;
const OUTCOME_OPTIONS = outcomeSchema.options.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

export function StudioClipsScreen({ navigation }: RootScreenProps<'StudioClips'>): ReactElement {
  const draft = useStudioDraft();
  const { allClips, dateRange, clipsInRange, selectedClips, selectClips } = useClipSelection(draft);
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const visibleClips = useMemo(() => filterClips(clipsInRange, filter), [clipsInRange, filter]);
  const elementOptions = useMemo(
    () => listElementUsages(allClips).map(({ element }) => ({ value: element.id, label: element.name })),
    [allClips],
  );
  const mostAttemptedElement = useMemo(() => listElementUsages(visibleClips)[0]?.element, [visibleClips]);

  function toggleClip(clip: StudioClip): void {
    if (selectedClips.includes(clip)) selectClips(selectedClips.filter((selectedClip) => selectedClip !== clip));
    else if (selectedClips.length < MAX_CLIP_COUNT) selectClips([...selectedClips, clip]);
    else showToast({ message: `A video holds up to ${MAX_CLIP_COUNT} clips. Remove one first.` });
  }

  function showAllClips(): void {
    setFilter(NO_FILTER);
    draft.updateDraft({ dateRange: getFullDateRange(allClips, today) });
  }

  if (allClips.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Pick clips" onBack={navigation.goBack} />}>
        <EmptyState
          icon="cut"
          title="No clips yet"
          message="Mark attempts in a session, or add a video of a minute or less."
        >
          <Button
            label="Open the Log"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <ChipGroup>
        <Chip
          icon="calendar"
          label={formatShortDateRange(dateRange)}
          accessibilityLabel={`Dates: ${formatDateRange(dateRange)}`}
          onPress={() => setIsChoosingDates(true)}
        />
        <FilterChip
          name="Element"
          options={elementOptions}
          value={filter.elementId}
          onChange={(elementId) => setFilter({ ...filter, elementId })}
        />
        <FilterChip
          name="Outcome"
          options={OUTCOME_OPTIONS}
          value={filter.outcome}
          onChange={(outcome) => setFilter({ ...filter, outcome })}
        />
      </ChipGroup>
      <ClipSuggestions
        clips={visibleClips}
        element={mostAttemptedElement}
        selectedClips={selectedClips}
        onSelect={selectClips}
      />
    </View>
  );
  const emptyState = (
    <EmptyState icon="search" title="No clips match" message="Try other dates or filters.">
      <Button label="Show all clips" variant="secondary" onPress={showAllClips} />
    </EmptyState>
  );

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title="Pick clips"
          subtitle="Step 1 of 2"
          onBack={navigation.goBack}
          action={
            selectedClips.length > 0 && (
              <Button label="Clear" variant="secondary" shape="pill" onPress={() => selectClips([])} />
            )
          }
        />
      }
      footer={<SelectionFooter clips={selectedClips} onNext={() => navigation.navigate('StudioEditor')} />}
    >
      <FlashList
        data={visibleClips}
        numColumns={COLUMN_COUNT}
        keyExtractor={(clip) => clip.id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <ClipTile clip={item} position={selectedClips.indexOf(item) + 1 || null} onPress={() => toggleClip(item)} />
        )}
      />
      <DateRangeSheet
        isVisible={isChoosingDates}
        range={dateRange}
        allClips={allClips}
        onChange={(range) => draft.updateDraft({ dateRange: range })}
        onClose={() => setIsChoosingDates(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - TILE_GAP / 2, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.sm, paddingHorizontal: TILE_GAP / 2, paddingBottom: spacing.sm },
});
