import type { ReactNode } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { Tap, Txt } from '@/components/ui';
import { palette, space } from '@/constants';
// Mapbox's own wordmark, from mapbox-gl 1.13 (BSD 3-Clause, © 2020 Mapbox).
import logo from './images/mapbox-logo.png';
import { TILE_CREDITS } from './tiles';

export function TileCredit(): ReactNode {
  return (
    <View style={styles.row}>
      <Image source={logo} accessibilityLabel="Mapbox" style={styles.logo} />
      <View style={styles.links}>
        {TILE_CREDITS.map(({ text, url }) => (
          <Tap key={url} role="link" label={text} onPress={() => void Linking.openURL(url)}>
            <Txt variant="tiny" style={styles.link}>
              {text}
            </Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...StyleSheet.absoluteFill, flexDirection: 'row', pointerEvents: 'box-none' },
  logo: { width: 76, height: 20, margin: space.xs },
  links: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  link: { padding: space.xxs, fontSize: 10, backgroundColor: `${palette.card}CC` },
});
