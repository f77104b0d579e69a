import { readCommandOutput, startProcess } from './childProcesses';
import { configureProcessForStack } from './environment';
import { runWithServices, type ServiceGroup } from './serviceGroup';
import { deriveStackAddresses, type StackAddresses } from './stackAddresses';
import { getRequiredScope, parseTestArguments } from './testSelection';
import { startTestStack } from './testStack';

/** Starts the part of the stack that the tests selected by `jestArguments` need, if any. */
async function startRequiredStack(services: ServiceGroup, jestArguments: string[]): Promise<StackAddresses | null> {
  // In watch mode, Jest does not exit after listing.
  const selectionArguments = jestArguments.filter((argument) => !['--watch', '--watchAll'].includes(argument));
  const testPaths = (await readCommandOutput('jest', ['--listTests', ...selectionArguments])).split('\n');
  const scope = getRequiredScope(testPaths);
  if (scope === 'none') return null;
  return startTestStack(services, scope);
}

/** Usage: npm test -- [--stack URL] [JEST_ARGUMENTS...] */
async function runTests(services: ServiceGroup): Promise<number> {
  const { stackUrl, jestArguments } = parseTestArguments(process.argv.slice(2));
  const addresses = stackUrl ? deriveStackAddresses(stackUrl) : await startRequiredStack(services, jestArguments);
  if (addresses) configureProcessForStack(addresses);
  return startProcess(services, 'jest', jestArguments).exitCode;
}

runWithServices(runTests);
