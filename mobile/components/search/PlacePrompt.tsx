import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceFieldHandle } from '@/components/places';
import { Button, Card, IconBadge, Txt } from '@/components/ui';
import { space } from '@/constants';
import { useDevicePlace } from '@/hooks/useDevicePlace';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { DemoCities, HomeCityMatches } from './CityChoices';

interface Props {
  field: RefObject<PlaceFieldHandle | null>;
  edit: EditFilters;
}

/** Search waits here until it has a place. */
export function PlacePrompt({ field, edit }: Props): ReactNode {
  const { denied } = useDevicePlace();
  return (
    <View style={styles.prompt}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconBadge
            icon={denied ? 'map-marker-off-outline' : 'map-marker-radius'}
            size={56}
            round
          />
          <View aria-live="polite" style={styles.words}>
            <Txt role="heading" variant="heading">
              {denied ? 'Enter an address to search' : 'Where do you need care?'}
            </Txt>
            <Txt variant="small" color="muted">
              {denied
                ? 'Location is off for Nearpaw. Type a town, address or US ZIP code above.'
                : 'Type a town, address or US ZIP code above to see caregivers nearby.'}
            </Txt>
          </View>
        </View>
        {denied ? (
          <Button
            compact
            icon="pencil"
            label="Type an address"
            onPress={() => field.current?.focus()}
          />
        ) : (
          <Button
            compact
            icon="crosshairs-gps"
            label="Search near me"
            onPress={() => field.current?.locate()}
          />
        )}
      </Card>
      <HomeCityMatches edit={edit} />
      <DemoCities edit={edit} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
