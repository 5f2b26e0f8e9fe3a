import type { GeoPoint } from '@nearpaw/domain';
import { KM_PER_DEGREE, kmPerDegreeEast, lngNear } from './geometry';
import type { DrawnPin } from './scene';

export interface PricePin {
  id: string;
  point: GeoPoint;
  /** Shown on the pin: `€30`. */
  text: string;
  /** Read by a screen reader: `Ada, €30 per night`. */
  label: string;
}

type PinStack = [PricePin, ...PricePin[]];

const PIN_HEIGHT = 44;

/** With its padding and badge. */
const pinWidth = ({ text }: PricePin): number => 48 + text.length * 9;

function collide(a: PricePin, b: PricePin, kmPerPixel: number): boolean {
  const northKm = Math.abs(a.point.lat - b.point.lat) * KM_PER_DEGREE;
  const eastKm = Math.abs(lngNear(a.point.lng - b.point.lng, 0)) * kmPerDegreeEast(a.point.lat);
  return northKm / kmPerPixel < PIN_HEIGHT && eastKm / kmPerPixel < (pinWidth(a) + pinWidth(b)) / 2;
}

/**
 * Gathers pins that would cover each other at this zoom. Neighbours share one public point, so
 * some never part, however far one zooms in.
 */
export function stackPins(pins: PricePin[], kmPerPixel: number): PinStack[] {
  const stacks: PinStack[] = [];
  for (const pin of pins) {
    const stack = stacks.find(([top]) => collide(top, pin, kmPerPixel));
    if (stack) stack.push(pin);
    else stacks.push([pin]);
  }
  return stacks;
}

/** Each press on a stack selects its next pin. */
export function drawStack(stack: PinStack, selectedId?: string | null): DrawnPin {
  const [top] = stack;
  const index = stack.findIndex(({ id }) => id === selectedId);
  const { text, label } = stack[index] ?? top;
  const selects = (stack[index + 1] ?? top).id;
  const selected = index >= 0;
  const pin = { selects, key: top.id, point: top.point, text, selected };
  // A name starts with what the pin shows, which is what someone who steers by voice will say.
  if (stack.length === 1) return { ...pin, label: `${text}: ${label}` };
  const badge = selected ? `${index + 1}/${stack.length}` : `+${stack.length - 1}`;
  const rest = selected ? '. Press for the next.' : `, and ${stack.length - 1} more here`;
  return { ...pin, badge, label: `${text} ${badge}: ${label}${rest}` };
}
