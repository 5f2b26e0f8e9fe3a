import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, UrlTile, type LatLng, type Region } from 'react-native-maps';
import type { GeoPoint } from '@nearpaw/domain';
import { palette } from '@/constants';
import { kmPerDegreeEast, reachOf } from './geometry';
import groundTile from './images/ground.png';
import { PricePill } from './PricePill';
import type { MapArea, MapScene } from './scene';

/** MapKit reports a tap on a pin to the map too, once it has ruled out a double tap. */
const ECHO_MS = 700;

const coordinateOf = ({ lat, lng }: GeoPoint): LatLng => ({ latitude: lat, longitude: lng });
const pointOf = ({ latitude, longitude }: LatLng): GeoPoint => ({ lat: latitude, lng: longitude });

function regionOf(area: MapArea): Region {
  const { lat, lng } = reachOf(area);
  return { ...coordinateOf(area.centre), latitudeDelta: 2 * lat, longitudeDelta: 2 * lng };
}

/** The iOS surface. Browsers and Android have twins. */
export function MapSurface(scene: MapScene): ReactNode {
  const { frame, circle, centreMark, pins, interactive, tileUrl } = scene;
  const { onScale, onPinPress, onPoint } = scene;
  const map = useRef<MapView>(null);
  const pinPressedAt = useRef(0);
  const [width, setWidth] = useState(0);
  const [region, setRegion] = useState(() => regionOf(frame));
  const { radiusKm } = frame;
  const { lat, lng } = frame.centre;

  useEffect(() => {
    map.current?.animateToRegion(regionOf({ centre: { lat, lng }, radiusKm }), 0);
  }, [lat, lng, radiusKm]);

  useEffect(() => {
    // A view across the antimeridian can report a negative span.
    const degrees = (region.longitudeDelta + 360) % 360;
    if (width > 0) onScale((degrees * kmPerDegreeEast(region.latitude)) / width);
  }, [onScale, region, width]);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={regionOf(frame)}
        onRegionChangeComplete={setRegion}
        onPress={({ nativeEvent }) => {
          if (Date.now() - pinPressedAt.current > ECHO_MS)
            onPoint?.(pointOf(nativeEvent.coordinate));
        }}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
      >
        {/* A bundled tile hides Apple's map where Mapbox's tiles are missing or fail. */}
        <UrlTile urlTemplate={Image.resolveAssetSource(groundTile).uri} shouldReplaceMapContent />
        {tileUrl && <UrlTile urlTemplate={tileUrl} tileSize={256} shouldReplaceMapContent />}
        {/* Overlays stack in the order of mounting, so the circle mounts again after late tiles. */}
        <Circle
          key={tileUrl}
          center={coordinateOf(circle.centre)}
          radius={circle.radiusKm * 1000}
          strokeColor={palette.brand}
          strokeWidth={1.5}
          fillColor={`${palette.brand}1A`}
        />
        {centreMark && (
          <Marker
            coordinate={coordinateOf(circle.centre)}
            stopPropagation
            draggable={centreMark === 'handle'}
            onDragEnd={({ nativeEvent }) => onPoint?.(pointOf(nativeEvent.coordinate))}
          >
            <View style={[styles.dot, centreMark === 'handle' && styles.handle]} />
          </Marker>
        )}
        {pins.map((pin) => (
          <Marker
            key={pin.key}
            coordinate={coordinateOf(pin.point)}
            zIndex={pin.selected ? 2 : 1}
            stopPropagation
            onPress={() => {
              pinPressedAt.current = Date.now();
              // Clear of the card that opens at the map's foot.
              map.current?.animateCamera({ center: coordinateOf(pin.point) });
              onPinPress?.(pin.selects);
            }}
          >
            <PricePill pin={pin} onActivate={() => onPinPress?.(pin.selects)} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 15,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.brand,
  },
  handle: { width: 30, height: 30, margin: 7, borderWidth: 5 },
});
