import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** False while the server is out of reach, whether the network is gone or only the API. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
