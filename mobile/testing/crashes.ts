import { CrashGuard } from '@/components/shell';

const crashes: string[] = [];

CrashGuard.prototype.componentDidCatch = (error) => void crashes.push(error.stack ?? String(error));

/** The errors behind each crash screen since the last call. A test that expects one takes it. */
export const takeCrashes = () => crashes.splice(0);

// The tabs outlive a screen's crash, so a test that looks only at them would pass.
afterEach(() => expect({ crashScreens: takeCrashes() }).toEqual({ crashScreens: [] }));
