import { lazy } from 'react';

const PREFETCH_AFTER_MS = 3000;

const load = () => import('./heavyParts');

export const SheetPanel = lazy(async () => ({ default: (await load()).SheetPanel }));
export const MonthGrid = lazy(async () => ({ default: (await load()).MonthGrid }));

// A failed prefetch costs nothing: opening a sheet asks again.
setTimeout(() => load().catch(() => undefined), PREFETCH_AFTER_MS);
