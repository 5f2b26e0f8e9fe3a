export const BERLIN = { lat: 52.52, lng: 13.405 };

/** A valid body for `PUT /me/caregiver`: boarding in Berlin at €30, for dogs and cats to 40 kg. */
export const listingBody = (changes: object = {}) => ({
  bio: 'A sample listing.',
  experienceYears: 3,
  photoUrls: [],
  ...BERLIN,
  areaLabel: 'Berlin',
  serviceRadiusKm: 20,
  petTypes: ['dog', 'cat'],
  maxWeightKg: 40,
  published: true,
  offers: [{ kind: 'boarding', priceCents: 3000, currency: 'EUR' }],
  ...changes,
});
