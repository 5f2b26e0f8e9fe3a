import type { ReactNode } from 'react';
import LeafletMap from './LeafletMap';
import type { MapScene } from './scene';

/** react-native-maps needs a Google Maps key on Android, so Leaflet runs in a web view instead. */
export function MapSurface(scene: MapScene): ReactNode {
  return <LeafletMap {...scene} dom={{ style: { flex: 1 }, nestedScrollEnabled: true }} />;
}
