import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Place } from '@nearpaw/domain';
import { Button, Icon, Pinned, Tap, Txt } from '@/components/ui';
import { palette, radius, space } from '@/constants';
import type { PlaceLookup } from '@/hooks/usePlaceLookup';
import { PlaceNote } from './PlaceNote';

interface Props {
  lookup: PlaceLookup;
  onChoose: (place: Place) => void;
}

function Choice({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const [title, ...region] = place.label.split(', ');
  return (
    <Tap label={place.label} onPress={onPress} style={styles.choice}>
      <Icon name="map-marker-outline" color={palette.muted} />
      <View style={styles.words}>
        <Txt bold>{title}</Txt>
        <Txt variant="small" color="muted">
          {region.join(', ')}
        </Txt>
      </View>
    </Tap>
  );
}

function Contents({ lookup, onChoose }: Props): ReactNode {
  if (lookup.status === 'failed') {
    return (
      <PlaceNote icon="cloud-off-outline" text={lookup.message}>
        <Button compact variant="quiet" label="Try again" onPress={lookup.retry} />
      </PlaceNote>
    );
  }
  if (lookup.status !== 'found') {
    return (
      <View style={styles.choice}>
        <ActivityIndicator aria-hidden color={palette.brand} />
        <Txt variant="small" color="muted">
          Looking for places…
        </Txt>
      </View>
    );
  }

  const [best] = lookup.places;
  if (!best) {
    const text =
      'No place matches. Check the spelling, or try the nearest town. Only US postcodes are known.';
    return <PlaceNote icon="map-marker-off-outline" text={text} />;
  }
  return (
    <>
      {best.matched && (
        <PlaceNote text={`Only the ${best.matched} of this address was matched, not the street.`} />
      )}
      <ScrollView
        role="group"
        aria-label="Matching places"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={styles.list}
      >
        {lookup.places.map((place) => (
          <Choice
            key={`${place.label} ${place.lat} ${place.lng}`}
            place={place}
            onPress={() => onChoose(place)}
          />
        ))}
      </ScrollView>
      <Pinned>
        <Txt variant="tiny" color="muted" style={styles.credit}>
          Places from GeoNames, CC BY 4.0
        </Txt>
      </Pinned>
    </>
  );
}

export function PlaceChoices(props: Props): ReactNode {
  return (
    <View aria-live="polite" style={styles.panel}>
      <Contents {...props} />
    </View>
  );
}

const INSET = space.sm + space.xs;
const ROW_HEIGHT = 52;

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  // The half row shows that the list scrolls, and the whole stays above a keyboard.
  list: { maxHeight: ROW_HEIGHT * 4.5 },
  choice: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: INSET,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  credit: {
    paddingHorizontal: INSET,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: palette.line,
    textAlign: 'right',
  },
});
