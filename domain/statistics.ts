export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the upper median, or NaN when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1] ?? NaN;
}
