import { useEffect, useState } from 'react';

/** A wait shorter than this goes unnoticed, and a sign of it would only flicker. */
const UNNOTICED_MS = 200;

/** Turns on only once `waiting` has lasted long enough to notice. Turns off at once. */
export function useLateFlag(waiting: boolean): boolean {
  const [late, setLate] = useState(false);
  if (late && !waiting) setLate(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setLate(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return waiting && late;
}
