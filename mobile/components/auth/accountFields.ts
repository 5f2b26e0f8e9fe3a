/* Props of the two fields that Welcome and Edit profile both have. */

export const NAME_FIELD = {
  label: 'Your name',
  hint: 'Shown on your bookings, messages and reviews.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const CITY_FIELD = {
  label: 'City (optional)',
  autoCapitalize: 'words',
  textContentType: 'addressCity',
} as const;
