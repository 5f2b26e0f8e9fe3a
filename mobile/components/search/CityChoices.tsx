import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@nearpaw/domain';
import { Chip, GroupHeading } from '@/components/ui';
import { space } from '@/constants';
import { useAccount } from '@/hooks/useAccount';
import { usePlaceLookup } from '@/hooks/usePlaceLookup';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { useServerInfo } from '@/hooks/useServerInfo';
import { withPlace } from '@/lib/search';

const MOST_CITY_MATCHES = 3;

interface Props {
  edit: EditFilters;
}

function CityChoices(
  props: Props & { title: string; places: Place[]; shown: 'name' | 'label' },
): ReactNode {
  const { title, places, shown, edit } = props;
  if (places.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <GroupHeading>{title}</GroupHeading>
      <View style={styles.chips}>
        {places.map((place) => (
          <Chip
            key={`${place.lat},${place.lng}`}
            icon={shown === 'label' ? 'map-marker-outline' : undefined}
            label={place[shown]}
            onPress={() => edit((now) => withPlace(now, place))}
          />
        ))}
      </View>
    </View>
  );
}

/** The account's city is free text, and many towns share a name, so the owner picks. */
export function HomeCityMatches({ edit }: Props): ReactNode {
  const lookup = usePlaceLookup(useAccount().data?.city ?? '');
  const places = lookup.status === 'found' ? lookup.places.slice(0, MOST_CITY_MATCHES) : [];
  return <CityChoices title="Your city" places={places} shown="label" edit={edit} />;
}

export function DemoCities({ edit }: Props): ReactNode {
  const cities = useServerInfo().data?.demo?.cities ?? [];
  return <CityChoices title="Cities with samples" places={cities} shown="name" edit={edit} />;
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', gap: space.xxs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
});
