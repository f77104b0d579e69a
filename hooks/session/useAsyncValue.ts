import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  { state: 'loading' } | { state: 'ready'; value: Value } | { state: 'failed'; error: unknown };

const LOADING = { state: 'loading' } as const;

/**
 * Calls `load`, which must be memoized, whenever `key` or `revision` changes. A new `key` starts as loading. A new
 * `revision` keeps a ready value until its result arrives, and also if it fails.
 */
export function useAsyncValue<Value>(key: string, revision: string, load: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<{ key: string; asyncValue: AsyncValue<Value> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ key, asyncValue: { state: 'ready', value } }),
      (error: unknown) =>
        isCurrent &&
        setResult((previous) =>
          previous?.key === key && previous.asyncValue.state === 'ready'
            ? previous
            : { key, asyncValue: { state: 'failed', error } },
        ),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, revision, load]);

  return result?.key === key ? result.asyncValue : LOADING;
}
