export { MonthGrid } from './MonthGrid';
export { SheetPanel } from './SheetPanel';
