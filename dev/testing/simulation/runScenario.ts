import { buildSkater } from '@/dev/testing/factories';
import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { buildSmallLog, flushAsyncWork } from '@/dev/testing/memory/testSession';

import { SimulatedPhone } from './simulatedPhone';
import type { Scenario, SimulationStep } from './simulationSteps';
import { UserHistory } from './userHistory';

const MAX_SETTLING_ROUND_COUNT = 10;
const UNSETTLED_TICK_COUNT = 25;

export interface SimulationResult {
  cloud: MemoryCloud;
  phones: [SimulatedPhone, SimulatedPhone];
  history: UserHistory;
  /** The size of every original that the cloud has held at some time. */
  uploadedSizes: Set<number>;
  /** The rejections of user actions. */
  errors: unknown[];
}

async function relaunchKilledPhones(phones: readonly SimulatedPhone[]): Promise<void> {
  while (phones.some((phone) => !phone.session)) {
    phones.filter((phone) => !phone.isRunning).forEach((phone) => phone.launch());
    await flushAsyncWork();
  }
}

function startStep(
  { cloud, phones, history, errors }: SimulationResult,
  { phoneIndex, action, choice }: SimulationStep,
): void {
  const phone = phones[phoneIndex];
  const { session } = phone;
  if (!session) return;
  const recordError = (error: unknown): void => {
    if (phone.session === session) errors.push(error);
  };

  switch (action) {
    case 'connect':
    case 'disconnect':
      return phone.device.networkMonitor.setState({ isOnline: action === 'connect' });
    case 'killAtLaterStep':
      if ((phone.killAtStep ?? -1) < phone.stepCount) phone.killAtStep = phone.stepCount + choice;
      return;
    case 'runCascade':
      return cloud.database.runCascade();
    case 'freePhoneSpace':
      return void session.freePhoneSpace().catch(recordError);
    case 'dropRequest':
    case 'dropResponse':
    case 'duplicateRequest':
      return void phone.requestFaults.push(...Array<null>(choice % 4).fill(null), action);
    default:
      return void history.perform(phone, session, action, choice).catch(recordError);
  }
}

/** Removes the request faults and reconnects, which cancels every backoff, until a round writes nothing. */
async function settlePhones({ cloud, phones }: SimulationResult): Promise<void> {
  const countSteps = (): number => phones[0].stepCount + phones[1].stepCount;
  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
    const initialStepCount = countSteps();
    for (const phone of phones) {
      phone.requestFaults.length = 0;
      phone.device.networkMonitor.setState({ isOnline: false });
      phone.device.networkMonitor.setState({ isOnline: true });
    }
    await flushAsyncWork();
    cloud.database.runCascade();
    await flushAsyncWork();
    await relaunchKilledPhones(phones);
    if (countSteps() === initialStepCount) return;
  }
}

/**
 * Runs `scenario` on two phones of one account, then lets them sync. With `killPoint`, that phone is also killed at that
 * persistence step. The caller must kill both phones afterwards.
 */
export async function runScenario(
  scenario: Scenario,
  killPoint?: { phoneIndex: 0 | 1; stepIndex: number },
): Promise<SimulationResult> {
  const cloud = new MemoryCloud();
  cloud.putRecords(buildSmallLog());
  cloud.putRecords({ skaterProfiles: [buildSkater()] });
  cloud.database.isCascadeImmediate = scenario.isCascadeImmediate;
  // Most writes then fall outside the pull overlap, so a wrong cursor loses them.
  cloud.database.writeIntervalMs = 45_000;

  const uploadedSizes = new Set<number>();
  cloud.database.subscribe(() => {
    for (const media of cloud.listRecords('media'))
      if (media.uploadState === 'uploaded') uploadedSizes.add(media.bytes);
  });

  let operationCount = 0;
  const getLatencyTicks = (): number => scenario.latencyTicks[operationCount++ % scenario.latencyTicks.length] ?? 0;
  const phones: SimulationResult['phones'] = [
    new SimulatedPhone(cloud, getLatencyTicks),
    new SimulatedPhone(cloud, getLatencyTicks),
  ];
  if (killPoint) phones[killPoint.phoneIndex].killAtStep = killPoint.stepIndex;
  const result = { cloud, phones, history: new UserHistory(), uploadedSizes, errors: [] };

  for (const step of scenario.steps) {
    await relaunchKilledPhones(phones);
    startStep(result, step);
    if (step.isSettled) await flushAsyncWork();
    else for (let tickCount = step.choice * UNSETTLED_TICK_COUNT; tickCount > 0; tickCount--) await undefined;
  }
  await settlePhones(result);
  return result;
}
