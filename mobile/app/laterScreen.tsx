import * as screens from './laterScreens';

export type LaterScreens = typeof screens;

/** A phone has the whole bundle at hand. The web twin downloads these when one is first shown. */
export const laterScreen = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] =>
  screens[name];
