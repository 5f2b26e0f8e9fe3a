import './coveredScreens.css';
import type { ComponentType } from 'react';
import { usePrefetch } from '@/hooks/usePrefetch';
import { laterChunk } from '@/lib/laterChunk';
import type { LaterScreens } from './laterScreen';

const screens = laterChunk(() => import('./laterScreens'));
const made = new Map<string, ComponentType>();

function screenNamed(name: keyof LaterScreens): ComponentType {
  const Screen = screens.part((all) => all[name] as ComponentType);
  return function LaterScreen(props) {
    'use no memo';
    usePrefetch(true);
    return <Screen {...props} />;
  };
}

/** Gives the same component for a name each time, or its screen would remount on every render. */
export function laterScreen(name: keyof LaterScreens): ComponentType {
  const screen = made.get(name) ?? screenNamed(name);
  made.set(name, screen);
  return screen;
}
