// A phone has the whole bundle at hand. The web twin fetches these parts later.
export { MonthGrid, SheetPanel } from './heavyParts';
