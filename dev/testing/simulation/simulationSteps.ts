import fc from 'fast-check';

import type { RequestFault } from './simulatedPhone';

const USER_ACTIONS = [
  'addSkater',
  'recordNewActivity',
  'recordIntoActivity',
  'addSegment',
  'editTitle',
  'editNotes',
  'editComment',
  'moveActivity',
  'moveMedia',
  'deleteSegment',
  'deleteMedia',
  'deleteActivity',
  'deleteSkater',
] as const;
const EVENTS = ['disconnect', 'connect', 'killAtLaterStep', 'runCascade', 'freePhoneSpace'] as const;
const REQUEST_FAULTS: readonly RequestFault[] = ['dropRequest', 'dropResponse', 'duplicateRequest'];

export type UserAction = (typeof USER_ACTIONS)[number];

export interface SimulationStep {
  phoneIndex: 0 | 1;
  action: UserAction | (typeof EVENTS)[number] | RequestFault;
  /** Selects the record to act on, or how many writes or requests later a fault occurs. */
  choice: number;
  /** When false, the next step starts while this one's sync is in progress. */
  isSettled: boolean;
}

export interface Scenario {
  steps: SimulationStep[];
  /** Used cyclically as the delay of each operation. */
  latencyTicks: number[];
  isCascadeImmediate: boolean;
}

const stepArbitrary: fc.Arbitrary<SimulationStep> = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...USER_ACTIONS) },
    { weight: 3, arbitrary: fc.constantFrom(...EVENTS) },
    { weight: 1, arbitrary: fc.constantFrom(...REQUEST_FAULTS) },
  ),
  choice: fc.nat(11),
  isSettled: fc.boolean(),
});

export function createScenarioArbitrary(maxStepCount: number): fc.Arbitrary<Scenario> {
  return fc.record({
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: maxStepCount, size: 'max' }),
    latencyTicks: fc.array(fc.nat(30), { minLength: 1, maxLength: 7 }),
    isCascadeImmediate: fc.boolean(),
  });
}
