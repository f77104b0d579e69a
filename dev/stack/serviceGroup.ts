import { rm } from 'node:fs/promises';
import { constants } from 'node:os';

export interface RunningService {
  stop(): Promise<void>;
}

/** Collects running services and stops them in reverse order. */
export class ServiceGroup implements RunningService {
  private readonly services: RunningService[] = [];
  private stopPromise: Promise<void> | undefined;

  add(service: RunningService): void {
    this.services.push(service);
  }

  /** Deletes `directory` once the services that are added after it have stopped. */
  addTemporaryDirectory(directory: string): void {
    this.add({ stop: () => rm(directory, { recursive: true, force: true }) });
  }

  /** Stops every service once, also when called repeatedly or when one of them fails to stop. */
  stop(): Promise<void> {
    this.stopPromise ??= this.stopInReverseOrder();
    return this.stopPromise;
  }

  private async stopInReverseOrder(): Promise<void> {
    for (let service = this.services.pop(); service; service = this.services.pop()) {
      await service.stop().catch((error: unknown) => console.error('A service failed to stop:', error));
    }
  }
}

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/**
 * Runs a command-line program, then exits with the code that `program` returns. The services that it added are stopped
 * when it returns, when it throws and when the process receives a termination signal.
 */
export function runWithServices(program: (services: ServiceGroup) => Promise<number>): void {
  const services = new ServiceGroup();
  const signalExitCode = new Promise<number>((resolve) => {
    for (const signal of TERMINATION_SIGNALS) process.on(signal, () => resolve(128 + constants.signals[signal]));
  });
  void Promise.race([program(services), signalExitCode])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      await services.stop();
      process.exit(exitCode);
    });
}
