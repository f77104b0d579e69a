import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { colors, spacing } from '@/constants/theme';
import { BUILT_IN_ELEMENTS, WALTZ_JUMP_ID } from '@/domain/elements/catalog';
import type { SkatingElement } from '@/domain/elements/element';
import { convertCustomElement } from '@/domain/elements/resolveElement';
import { searchElements, type SearchContext } from '@/domain/elements/searchElements';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { elementCategorySchema, type ElementCategory } from '@/domain/records/log';
import { useRecentElements } from '@/hooks/elements/useRecentElements';
import { useLog } from '@/hooks/session/useLog';

import type { CustomElementDraft } from './CustomElementForm';
import { ElementRow } from './ElementRow';

type ListItem = { key: string; title: string } | { key: string; element: SkatingElement };

export interface ElementBrowserProps {
  /** The skater whose recent elements come first. */
  skaterId: string | null;
  selectedElementId?: string | null;
  initialCategory?: ElementCategory | null;
  onSelect: (element: SkatingElement) => void;
  onBuildCombination: () => void;
  onEditCustomElement: (draft: CustomElementDraft) => void;
}

/** Most users are beginners: the waltz jump comes first, and hops and half jumps come before the triples. */
function getBrowsingRank({ id, listedJump }: SkatingElement): number {
  return id === WALTZ_JUMP_ID ? 0 : (listedJump?.rotationCount ?? 2.5);
}

const BROWSED_ELEMENTS = [...BUILT_IN_ELEMENTS].sort(
  (first, second) => getBrowsingRank(first) - getBrowsingRank(second),
);

function listBrowsingItems(context: SearchContext, category: ElementCategory | null): ListItem[] {
  const sections = [
    { title: 'Recent', elements: context.recentElements },
    { title: 'Your elements', elements: context.customElements },
    ...elementCategorySchema.options.map((option) => ({
      title: CATEGORY_STYLES[option].label,
      elements: BROWSED_ELEMENTS.filter((element) => element.category === option),
    })),
  ];
  return sections.flatMap(({ title, elements }) => {
    const rows = elements
      .filter((element) => category === null || element.category === category)
      .map((element) => ({ key: `${title}/${element.id}`, element }));
    return rows.length > 0 ? [{ key: title, title }, ...rows] : [];
  });
}

export function ElementBrowser({
  skaterId,
  selectedElementId,
  initialCategory = null,
  onSelect,
  onBuildCombination,
  onEditCustomElement,
}: ElementBrowserProps): ReactElement {
  const [text, setText] = useState('');
  const [category, setCategory] = useState(initialCategory);
  const recentElements = useRecentElements(skaterId);
  const customElementsById = useLog((log) => log.elements);
  const query = text.trim();

  const items = useMemo((): ListItem[] => {
    const customElements = [...customElementsById.values()]
      .filter((element) => !element.isArchived)
      .map(convertCustomElement)
      .sort((first, second) => first.name.localeCompare(second.name));
    const context = { customElements, recentElements };
    if (query === '') return listBrowsingItems(context, category);
    return searchElements(query, context).map((element) => ({ key: element.id, element }));
  }, [category, customElementsById, query, recentElements]);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [category, query]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item) return <SectionHeader title={item.title} />;
    const { element } = item;
    return (
      <ElementRow
        element={element}
        isSelected={element.id === selectedElementId}
        onPress={() => onSelect(element)}
        action={
          element.isCustom && (
            <IconButton
              icon="pencil"
              variant="plain"
              color={colors.textSecondary}
              accessibilityLabel={`Edit ${element.name}`}
              onPress={() => onEditCustomElement(element)}
            />
          )
        }
      />
    );
  }

  function selectFirstResult(): void {
    const [firstItem] = items;
    if (firstItem && 'element' in firstItem) onSelect(firstItem.element);
  }

  const addCustomElement = (): void => onEditCustomElement({ name: query, code: '', category: category ?? 'other' });

  return (
    <>
      <TextField
        label="Search elements"
        isLabelHidden
        placeholder="Search: 2A, dbl sal, lutz loop"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={selectFirstResult}
      />
      {query === '' && (
        <ChipGroup>
          <Chip label="All" isSelected={category === null} onPress={() => setCategory(null)} />
          {elementCategorySchema.options.map((option) => (
            <Chip
              key={option}
              label={CATEGORY_STYLES[option].label}
              icon={CATEGORY_STYLES[option].icon}
              iconColor={CATEGORY_STYLES[option].color}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => ('title' in item ? 'header' : 'row')}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <AppText color={colors.textSecondary} isCentered style={styles.spaced}>
              {`No element matches “${query}”.`}
            </AppText>
          }
          ListFooterComponent={
            query === '' ? null : (
              <Button
                label="Add as a custom element"
                icon="add"
                variant="secondary"
                onPress={addCustomElement}
                style={styles.spaced}
              />
            )
          }
        />
      </View>
      {query === '' && (
        <View style={styles.actions}>
          <Button
            label="Combination"
            accessibilityLabel="Build a combination"
            icon="link"
            variant="secondary"
            shape="pill"
            onPress={onBuildCombination}
            style={styles.action}
          />
          <Button
            label="Custom"
            accessibilityLabel="Add a custom element"
            icon="add"
            variant="secondary"
            shape="pill"
            onPress={addCustomElement}
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: -spacing.sm },
  spaced: { marginTop: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
