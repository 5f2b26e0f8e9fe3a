import { laterChunk } from '@/lib/laterChunk';

const heavyParts = laterChunk(() => import('./heavyParts'));

export const SheetPanel = heavyParts.part((parts) => parts.SheetPanel);
export const MonthGrid = heavyParts.part((parts) => parts.MonthGrid);
