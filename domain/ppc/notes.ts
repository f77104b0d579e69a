/** A warning or a piece of advice about a program. `rule` identifies the check, and `message` is for the user. */
export interface SheetNote {
  rule: string;
  message: string;
}

/** Returns how often each value occurs, in order of first occurrence. */
export function countOccurrences<Value>(values: readonly Value[]): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts];
}
