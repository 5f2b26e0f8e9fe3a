import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing, ListingGap } from '@nearpaw/domain';
import { Button, HeroCard, IconBadge, RowCard, StatusPill } from '@/components/ui';
import { space, tones, type IconName } from '@/constants';
import { useListingGaps } from '@/hooks/useListing';
import { countOf } from '@/lib/search';

const STEPS: { gap: ListingGap; icon: IconName; title: string; how: string }[] = [
  {
    gap: 'services',
    icon: 'tag-outline',
    title: 'Offer a service',
    how: 'Fill in the form below and save it',
  },
  {
    gap: 'payouts',
    icon: 'bank-outline',
    title: 'Set up payouts',
    how: 'So that you can be paid',
  },
  {
    gap: 'publish',
    icon: 'eye-outline',
    title: 'Publish your listing',
    how: 'You can unpublish it at any time',
  },
];

interface Props {
  listing: Listing | null;
  fixes: Record<ListingGap, () => void>;
}

/** Says that the listing is live, or what still keeps it out of search. */
export function ListingStatus({ listing, fixes }: Props): ReactElement {
  const navigation = useNavigation();
  const gaps = useListingGaps(listing);

  if (listing && gaps.length === 0) {
    return (
      <HeroCard
        title="You’re live"
        subtitle={`Owners within ${listing.serviceRadiusKm} km of ${listing.areaLabel} can find and book you.`}
      >
        <Button
          compact
          variant="secondary"
          icon="eye-outline"
          label="View as owners do"
          onPress={() => navigation.navigate('Caregiver', { id: listing.userId })}
        />
      </HeroCard>
    );
  }

  return (
    <HeroCard
      title={listing ? 'Not in search yet' : 'Start caring for pets'}
      subtitle={`${countOf(gaps.length, 'step')} until owners can find you`}
    >
      <View style={styles.steps}>
        {STEPS.map(({ gap, icon, title, how }) =>
          gaps.includes(gap) ? (
            <RowCard
              key={gap}
              left={<IconBadge icon={icon} tint={tones.waiting} size={BADGE} round />}
              title={title}
              subtitle={how}
              needsConnection={gap === 'publish'}
              onPress={fixes[gap]}
            />
          ) : (
            <RowCard
              key={gap}
              left={<IconBadge icon="check" size={BADGE} round />}
              title={title}
              right={<StatusPill label="Done" />}
            />
          ),
        )}
      </View>
    </HeroCard>
  );
}

const BADGE = 32;

const styles = StyleSheet.create({ steps: { gap: space.sm } });
