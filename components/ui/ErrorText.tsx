import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="secondary" color={colors.danger} role="alert">
      {message}
    </AppText>
  );
}
