import type { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { createMemoryDevice, type MemoryDevice } from '@/dev/testing/memory/memoryDevice';
import { AppError } from '@/domain/errors';
import { openAccountSession, type AccountSession } from '@/lib/session/accountSession';
import type { SessionServices } from '@/lib/session/sessionServices';

export type RequestFault = 'dropRequest' | 'dropResponse' | 'duplicateRequest';

type AsyncMethod = (...args: never[]) => Promise<unknown>;
type Interceptor = (call: () => Promise<unknown>) => Promise<unknown>;

/** What a killed process waits for. Each call returns a new promise, so that its waiters can be garbage collected. */
function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Returns `target` with the calls of `methodNames` passed through `intercept`. */
function interceptMethods<Target extends object>(
  target: Target,
  methodNames: readonly (keyof Target)[],
  intercept: Interceptor,
): Target {
  const methods = methodNames.map((name) => [
    name,
    (...args: never[]) => intercept(() => (target[name] as AsyncMethod).apply(target, args)),
  ]);
  return Object.assign(Object.create(target), Object.fromEntries(methods));
}

/** A phone whose process can be killed at any persistence step, and whose requests can be lost or duplicated. */
export class SimulatedPhone {
  readonly device: MemoryDevice;
  /** Null while the app is not running. */
  session: AccountSession | null = null;
  /** The storage and file writes so far. */
  stepCount = 0;
  /** The process is killed instead of performing the write with this index. */
  killAtStep: number | null = null;
  /** Each is applied to one of the next requests. */
  readonly requestFaults: (RequestFault | null)[] = [];

  private currentProcess = { isAlive: false };

  /** `getLatencyTicks` gives the number of microtasks by which to delay an operation, which varies the interleaving. */
  constructor(
    cloud: MemoryCloud,
    private readonly getLatencyTicks: () => number,
  ) {
    this.device = createMemoryDevice(cloud);
  }

  get isRunning(): boolean {
    return this.currentProcess.isAlive;
  }

  /** `session` is set once the launch completes. */
  launch(): void {
    const launchedProcess = { isAlive: true };
    this.currentProcess = launchedProcess;
    void openAccountSession(this.device.cloud.accountId, this.createServices(launchedProcess)).then((session) => {
      if (launchedProcess.isAlive) this.session = session;
      else void session.close();
    });
  }

  kill(): void {
    this.currentProcess.isAlive = false;
    // The services of a killed process have no effect, so this only releases its timers and subscriptions.
    void this.session?.close();
    this.session = null;
  }

  private createServices(owner: { isAlive: boolean }): SessionServices {
    const { device } = this;

    const runAfterLatency: Interceptor = async (call) => {
      for (let tickCount = this.getLatencyTicks(); tickCount > 0; tickCount--) await undefined;
      return owner.isAlive ? call() : waitForever();
    };

    const runWrite: Interceptor = (call) =>
      runAfterLatency(() => {
        if (this.stepCount++ !== this.killAtStep) return call();
        this.kill();
        return waitForever();
      });

    const runRequest: Interceptor = (call) =>
      runAfterLatency(() => {
        const fault = this.requestFaults.shift();
        const failRequest = (): Promise<never> => Promise.reject(new AppError('offline', `Simulated ${fault}`));
        if (fault === 'dropRequest') return failRequest();
        if (fault === 'dropResponse') return call().then(failRequest, failRequest);
        return fault === 'duplicateRequest' ? call().then(call, call) : call();
      });

    return {
      ...device,
      keyValueStorage: interceptMethods(device.keyValueStorage, ['setItem', 'multiRemove'], runWrite),
      fileStore: interceptMethods(device.fileStore, ['moveIn', 'writeText', 'delete'], runWrite),
      mediaStore: interceptMethods(device.mediaStore, ['putObject'], runRequest),
      createRemoteLog: (accountId) =>
        interceptMethods(device.createRemoteLog(accountId), ['write', 'readDocument', 'pull'], runRequest),
    };
  }
}
