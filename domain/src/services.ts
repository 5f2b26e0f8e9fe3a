import { z } from 'zod';

export const SERVICE_KINDS = ['boarding', 'overnight', 'daycare', 'walk', 'home_visit'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export const PRICE_UNITS = ['per_night', 'per_day', 'per_visit'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const SERVICES: Record<ServiceKind, { label: string; unit: PriceUnit; means: string }> = {
  boarding: { label: 'Boarding', unit: 'per_night', means: 'Nights at the caregiver’s home' },
  overnight: { label: 'Overnight care', unit: 'per_night', means: 'Nights at the owner’s home' },
  daycare: { label: 'Daycare', unit: 'per_day', means: 'Days at the caregiver’s home' },
  walk: { label: 'Walks', unit: 'per_visit', means: 'Walks from the owner’s home' },
  home_visit: {
    label: 'Home visits',
    unit: 'per_visit',
    means: 'Short visits to the owner’s home',
  },
};

export const UNIT_NOUN: Record<PriceUnit, string> = {
  per_night: 'night',
  per_day: 'day',
  per_visit: 'visit',
};

export const serviceKindField = z.enum(
  SERVICE_KINDS,
  `Service must be one of ${SERVICE_KINDS.join(', ')}.`,
);
