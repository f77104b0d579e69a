import { MAX_STACK_FRAME_COUNT, MAX_STACK_FRAME_LENGTH } from '@/domain/api/crashReports';

/** Matches V8 and Hermes frames: `at name (location:line:column)` and `at location:line:column`. */
const FRAME_PATTERN = /^\s*at (?:(?:async |new )?([\w$.<>?]+)[^(]* \()?(.+):(\d+):(\d+)\)?$/;
const SOURCE_FILE_PATTERN = /([\w.-]+\.(?:[cm]?js|tsx?|bundle|jsbundle|hbc))(?:$|[?&/])/;

/**
 * Reduces a stack trace to `at function (file:line:column)` lines. It drops the message, directories and URL queries,
 * which can hold personal data. Applying it to its own joined result changes nothing.
 */
export function extractStackFrames(stack: string): string[] {
  return stack
    .split('\n')
    .flatMap((line) => {
      const [, functionName = 'anonymous', location, lineNumber, columnNumber] = FRAME_PATTERN.exec(line) ?? [];
      if (location === undefined) return [];
      const fileName = SOURCE_FILE_PATTERN.exec(location)?.[1] ?? 'unknown';
      return `at ${functionName} (${fileName}:${lineNumber}:${columnNumber})`.slice(0, MAX_STACK_FRAME_LENGTH);
    })
    .slice(0, MAX_STACK_FRAME_COUNT);
}
