import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui';
import { space } from '@/constants';
import { laterChunk } from '@/lib/laterChunk';
import type { MapScene } from './scene';

const chunk = laterChunk(() => import('./LeafletMap'));

/**
 * Leaflet stays out of the first download. Unlike `React.lazy`, a query tries again when the
 * connection returns, and its failure leaves the rest of the screen standing.
 */
export function MapSurface(scene: MapScene): ReactNode {
  const { data: leaflet, isError } = useQuery({
    queryKey: ['leaflet'],
    queryFn: chunk.load,
    initialData: chunk.loaded,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (leaflet) return <leaflet.default {...scene} />;
  return (
    <View style={styles.waiting}>
      <Txt variant="small" color="muted">
        {isError ? 'The map needs a connection.' : 'Loading the map…'}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
});
