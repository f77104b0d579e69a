import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

/** Between one and two rows. A change of skater or filter renders every mounted row again. */
const DRAW_DISTANCE = 125;

interface ProgressListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  /** The cards above the rows. */
  children: ReactNode;
}

export function ProgressList<Item>({ children, ...listProps }: ProgressListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <FlashList
      {...listProps}
      ref={list}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      // By default the list scrolls to keep a row in position when a filter changes the rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
