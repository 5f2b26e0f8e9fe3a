export { BellButton } from './BellButton';
export { CrashGuard } from './CrashGuard';
export { PhoneColumn } from './PhoneColumn';
export { ScreenFrame } from './ScreenFrame';
export { TabHeader } from './TabHeader';
export { useDiscardGuard } from './useDiscardGuard';
