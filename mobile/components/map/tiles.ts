const STREETS = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x';

export const tileUrlFor = (token: string): string =>
  `${STREETS}?access_token=${encodeURIComponent(token)}`;

/** Mapbox's terms ask for these three links and its logo on every map that shows its tiles. */
export const TILE_CREDITS = [
  { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { text: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];
