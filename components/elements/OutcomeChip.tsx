import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { colors } from '@/constants/theme';
import type { Outcome } from '@/domain/records/log';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';

export function getOutcomeStyle(outcome: Outcome): { color: string; icon: IconName } {
  if (outcome === 'clean') return { color: colors.success, icon: 'checkmark-circle' };
  if (outcome === 'fall') return { color: colors.danger, icon: 'close-circle' };
  return { color: colors.warning, icon: 'alert-circle' };
}

export function OutcomeChip({ outcome }: { outcome: Outcome }): ReactElement {
  return <StatusChip label={OUTCOME_LABELS[outcome]} {...getOutcomeStyle(outcome)} />;
}
