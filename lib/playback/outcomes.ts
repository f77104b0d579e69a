import type { ElementCategory, Outcome } from '@/domain/records/log';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  clean: 'Clean',
  twoFooted: 'Two-footed',
  stepOut: 'Step-out',
  underRotated: 'Under-rotated',
  popped: 'Popped',
  fall: 'Fall',
  needsWork: 'Needs work',
};

const JUMP_OUTCOMES: readonly Outcome[] = ['clean', 'twoFooted', 'stepOut', 'underRotated', 'popped', 'fall'];
const OTHER_OUTCOMES: readonly Outcome[] = ['clean', 'needsWork'];

export function listOutcomes(category: ElementCategory): readonly Outcome[] {
  return category === 'jump' ? JUMP_OUTCOMES : OTHER_OUTCOMES;
}
