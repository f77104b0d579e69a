import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

interface ProgressListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  /** The cards above the rows. */
  children: ReactNode;
}

export function ProgressList<Item>({ children, ...listProps }: ProgressListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <FlashList
      {...listProps}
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
