import { colors } from '@/constants/theme';
import type { RehearsalStatus } from '@/lib/programs/rehearsalStatus';

export const REHEARSAL_STATUS_STYLES = {
  aligned: { icon: 'checkmark-circle', color: colors.success, tone: 'success' },
  matching: { icon: 'pulse', color: colors.accent, tone: 'info' },
  waiting: { icon: 'cloud-upload', color: colors.accent, tone: 'info' },
  uploadFailed: { icon: 'alert-circle', color: colors.danger, tone: 'error' },
  offline: { icon: 'cloud-offline', color: undefined, tone: 'neutral' },
  unmatched: { icon: 'alert-circle', color: colors.warning, tone: 'warning' },
} as const satisfies Record<RehearsalStatus['kind'], object>;
