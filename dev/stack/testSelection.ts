import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './directories';

const STACK_OPTION = '--stack';
const E2E_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'e2e') + path.sep;

export interface TestArguments {
  /** The app URL of a running stack, from `--stack URL`. */
  stackUrl: string | undefined;
  jestArguments: string[];
}

export function parseTestArguments(commandArguments: string[]): TestArguments {
  const optionIndex = commandArguments.indexOf(STACK_OPTION);
  if (optionIndex === -1) return { stackUrl: undefined, jestArguments: commandArguments };
  const stackUrl = commandArguments[optionIndex + 1];
  if (!stackUrl || !URL.canParse(stackUrl))
    throw new Error(`${STACK_OPTION} requires a URL, received "${stackUrl ?? ''}"`);
  return {
    stackUrl,
    jestArguments: commandArguments.filter((_, index) => index < optionIndex || index > optionIndex + 1),
  };
}

/** `preview` includes the backend. */
export type StackScope = 'none' | 'backend' | 'preview';

/** Returns the part of the stack that the test files at the absolute `testPaths` need. */
export function getRequiredScope(testPaths: string[]): StackScope {
  if (testPaths.some((testPath) => testPath.startsWith(E2E_DIRECTORY))) return 'preview';
  return testPaths.some((testPath) => testPath.endsWith('.emulator.test.ts')) ? 'backend' : 'none';
}
