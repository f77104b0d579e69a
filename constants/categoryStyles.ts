import type { ElementCategory } from '@/domain/records/log';

/** The one color and icon of each element category. */
export const CATEGORY_STYLES = {
  jump: { label: 'Jumps', singularLabel: 'Jump', color: '#7DB4FF', icon: 'trending-up' },
  spin: { label: 'Spins', singularLabel: 'Spin', color: '#C89BFF', icon: 'sync' },
  step: { label: 'Steps', singularLabel: 'Step', color: '#FDA45C', icon: 'footsteps' },
  choreo: { label: 'Choreo', singularLabel: 'Choreo', color: '#F78FC4', icon: 'sparkles' },
  other: { label: 'Basics', singularLabel: 'Other', color: '#7EE0C3', icon: 'snow' },
} as const satisfies Record<ElementCategory, object>;

export const UNLABELLED_COLOR = '#B4B4BC';
