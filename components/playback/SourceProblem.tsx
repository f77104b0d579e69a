import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import type { ErrorCode } from '@/domain/errors';

interface SourceProblemProps {
  code?: ErrorCode;
  message: string;
  onRetry: () => void;
}

/** Covers a video or photo that cannot be shown. */
export function SourceProblem({ code, message, onRetry }: SourceProblemProps): ReactElement {
  const isWaiting = code === 'offline' || code === 'mediaNotUploaded';
  return (
    <View role="alert" style={styles.cover}>
      <Icon name={isWaiting ? 'cloud-offline' : 'alert-circle'} size={28} color={colors.textSecondary} />
      <AppText variant="secondaryStrong" isCentered maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
      {code !== 'mediaNotUploaded' && <Button label="Try again" variant="overlay" shape="pill" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.overlayPanel,
  },
  message: { maxWidth: 220 },
});
