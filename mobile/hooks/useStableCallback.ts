import { useCallback, useLayoutEffect, useRef } from 'react';

/** Always calls the latest `callback`, but never changes, so what it is passed to isn't redrawn. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
