import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import { BRAND_NAME, BRAND_TAGLINE } from '@/domain/brand';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { IceTracings } from './IceTracings';

const COMPACT_WINDOW_HEIGHT = 700;

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the sign-in steps: the wordmark over one card. The wordmark gives way to the keyboard. */
export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      <View style={[styles.brand, isKeyboardVisible && styles.hidden]}>
        <IceTracings />
        <BrandMark size={isCompact ? 48 : 92} />
        <AppText variant="display" maxFontSizeMultiplier={1.4}>
          {BRAND_NAME}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {BRAND_TAGLINE}
        </AppText>
      </View>
      <Card>
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color={colors.textSecondary}>{message}</AppText>
        </View>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.lg,
    paddingVertical: spacing.sm,
  },
  hidden: { display: 'none' },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
