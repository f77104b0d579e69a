import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText variant="secondary" color={colors.danger} role="alert">
      {message}
    </AppText>
  );
}
