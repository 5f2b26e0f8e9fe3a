import { lazy } from 'react';

export const CaregiverScreen = lazy(async () => ({
  default: (await import('./CaregiverScreen')).CaregiverScreen,
}));
