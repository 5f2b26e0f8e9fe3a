import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const NATIVE_DRIVER = Platform.OS !== 'web';

export const PRESSED = { scale: 0.96, opacity: 0.7 };
export const PULSE = { opacity: 0.45, ms: 700 };

let still = false;
const watchers = new Set<() => void>();

function update(reduced: boolean): void {
  still = reduced;
  watchers.forEach((notify) => notify());
}

// One listener for the whole app, since every control asks.
AccessibilityInfo.addEventListener('reduceMotionChanged', update);
void Promise.resolve(AccessibilityInfo.isReduceMotionEnabled()).then((on) => on && update(true));

function watch(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

/** True when the user has asked the system for less motion. */
export const useStillness = (): boolean => useSyncExternalStore(watch, () => still);
