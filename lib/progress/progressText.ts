import type { ElementCategory } from '@/domain/records/log';

import type { LandingRate } from './landingRate';

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Returns, for example, "7 of 10". */
export function formatLandingRate({ cleanCount, ratedCount }: LandingRate): string {
  return `${cleanCount} of ${ratedCount}`;
}

/** Skaters land a jump. Anything else is clean or not. */
export function getSuccessLabel(category: ElementCategory): 'Landed' | 'Clean' {
  return category === 'jump' ? 'Landed' : 'Clean';
}
