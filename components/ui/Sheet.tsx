import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { DiscardPrompt } from './DiscardPrompt';
import { SheetPanel } from './SheetPanel';
import { ToastOutlet } from './Toast';

const SHEET_INSET = 14;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Asks before `onClose`, which would discard the user's input. */
  hasChanges?: boolean;
  /** The user asked to close: by the button, a downward swipe, the backdrop or Android's Back. */
  onClose: () => void;
  /** The sheet has left the screen. iOS cannot present a picker or a sibling sheet before this. */
  onDismissed?: () => void;
  /** `fill` takes the full height and does not scroll, for content with its own list. */
  layout?: 'fit' | 'fill';
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps its last content while the sheet fades out, so that closing renders only the screen below. */
const SheetContent = memo(
  function SheetContent({ children }: Pick<SheetProps, 'isVisible' | 'children'>): ReactNode {
    return children;
  },
  (_previousProps, { isVisible }) => !isVisible,
);

export function Sheet({
  isVisible,
  title,
  hasChanges = false,
  onClose,
  onDismissed,
  layout = 'fit',
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const wasVisible = useRef(isVisible);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // Modal calls `onDismiss` on iOS only.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !hasChanges) setIsConfirmingDiscard(false);
  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;
  const visibleFooter = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );

  const margins = { marginTop: insets.top + SHEET_INSET, marginBottom: Math.max(insets.bottom, SHEET_INSET) };
  const contentStyle = [styles.content, Boolean(visibleFooter) && styles.contentAboveFooter];
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView pointerEvents={isVisible ? 'auto' : 'none'} style={styles.backdrop}>
        <SheetContent isVisible={isVisible}>
          <Pressable aria-hidden focusable={false} onPress={requestClose} style={StyleSheet.absoluteFill} />
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
            <SheetPanel title={title} onRequestClose={requestClose} style={[margins, layout === 'fill' && styles.fill]}>
              {layout === 'fill' ? (
                <View style={[contentStyle, styles.fill]}>{children}</View>
              ) : (
                <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
                  {children}
                </ScrollView>
              )}
              {visibleFooter && <View style={styles.footer}>{visibleFooter}</View>}
            </SheetPanel>
          </KeyboardAvoidingView>
        </SheetContent>
        {isVisible && <ToastOutlet position={{ top: insets.top + spacing.sm }} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: SHEET_INSET },
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
