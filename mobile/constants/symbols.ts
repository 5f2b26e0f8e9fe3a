import type { PetKind, ServiceKind } from '@nearpaw/domain';
import type glyphs from '../assets/icons/glyphs.json';
import { tints, type Tint } from './palette';

/** Material Design Icons names. Add one with `npm run icons -w mobile -- NAME`. */
export type IconName = keyof typeof glyphs;

export const serviceLook: Record<ServiceKind, { icon: IconName; tint: Tint }> = {
  boarding: { icon: 'home-heart', tint: tints.blue },
  overnight: { icon: 'weather-night', tint: tints.purple },
  daycare: { icon: 'white-balance-sunny', tint: tints.amber },
  walk: { icon: 'walk', tint: tints.teal },
  home_visit: { icon: 'door-open', tint: tints.pink },
};

export const petIcon: Record<PetKind, IconName> = {
  dog: 'dog',
  cat: 'cat',
  bird: 'bird',
  small_mammal: 'rabbit',
  reptile: 'tortoise',
  other: 'paw',
};
