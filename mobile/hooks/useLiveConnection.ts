import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { live } from '@/lib/live';
import type { DeviceState } from '@/redux/appStore';

function checkOnReturn(back: boolean): void {
  if (back) live.check();
}

/** Keeps the socket open while signed in. */
export function useLiveConnection(): void {
  const token = useSelector((state: DeviceState) => state.session?.token);
  useEffect(() => (token ? live.open(token) : undefined), [token]);
  useEffect(() => focusManager.subscribe(checkOnReturn), []);
  useEffect(() => onlineManager.subscribe(checkOnReturn), []);
}
