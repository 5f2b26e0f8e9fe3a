import { lazy, type ComponentType } from 'react';
import type { LaterScreens } from './laterScreen';

const made = new Map<string, ComponentType>();

/** Gives the same component for a name each time, or its screen would remount on every render. */
export function laterScreen(name: keyof LaterScreens): ComponentType {
  const screen =
    made.get(name) ??
    lazy(async () => ({ default: (await import('./laterScreens'))[name] as ComponentType }));
  made.set(name, screen);
  return screen;
}
