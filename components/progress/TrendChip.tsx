import type { ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import { colors } from '@/constants/theme';
import type { Trend } from '@/lib/progress/trend';

export const TREND_STYLES = {
  up: { label: 'Improving', icon: 'trending-up', color: colors.success },
  down: { label: 'Dipping', icon: 'trending-down', color: colors.warning },
  steady: { label: 'Steady', icon: 'arrow-forward', color: undefined },
} as const satisfies Record<Trend['direction'], object>;

export function TrendChip({ trend }: { trend: Trend }): ReactElement {
  return <StatusChip {...TREND_STYLES[trend.direction]} />;
}
