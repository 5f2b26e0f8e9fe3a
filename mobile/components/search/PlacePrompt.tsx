import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, IconBadge, Txt } from '@/components/ui';
import { space } from '@/constants';
import { useDevicePlace } from '@/hooks/useDevicePlace';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { withPlace } from '@/lib/search';
import { DemoCities, HomeCityMatches } from './PlaceChoices';

/** Search waits here until it has a place. */
export function PlacePrompt({ edit }: { edit: EditFilters }): ReactNode {
  const { denied, locating, problem, locate } = useDevicePlace();
  return (
    <View style={styles.prompt}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconBadge icon={denied ? 'map-marker-off-outline' : 'map-marker-radius'} size={56} round />
          <View aria-live="polite" style={styles.words}>
            <Txt role="heading" variant="heading">
              {denied ? 'Enter an address to search' : 'Where do you need care?'}
            </Txt>
            <Txt variant="small" color="muted">
              {denied
                ? 'Location is off for Nearpaw. Type a town, postcode or address above.'
                : 'Type a town, postcode or address above to see caregivers nearby.'}
            </Txt>
          </View>
        </View>
        {!denied && (
          <Button
            compact
            icon="crosshairs-gps"
            label="Search near me"
            busy={locating}
            onPress={() => locate((place) => edit((now) => withPlace(now, place)))}
          />
        )}
        {!denied && problem && <Banner kind="warning" message={problem} />}
      </Card>
      <HomeCityMatches edit={edit} />
      <DemoCities edit={edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm },
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
