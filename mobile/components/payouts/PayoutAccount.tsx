import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Button, HeroCard, RowCard, StatusPill } from '@/components/ui';
import { useListing } from '@/hooks/useListing';
import type { usePayoutSetUp } from '@/hooks/usePayouts';

interface Props {
  ready: boolean;
  setUp: ReturnType<typeof usePayoutSetUp>;
}

export function PayoutAccount({ ready, setUp }: Props): ReactElement {
  const navigation = useNavigation();
  const listing = useListing();
  if (ready) {
    return (
      <>
        <RowCard
          icon="bank-outline"
          title="Payout account"
          subtitle="Your earnings go here"
          right={<StatusPill label="Ready" />}
        />
        {listing.isSuccess && !listing.data?.published && (
          <RowCard
            icon="storefront-outline"
            title="Finish your listing"
            subtitle="Publish it so that owners can book you"
            onPress={() => navigation.navigate('Tabs', { screen: 'Listing' })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <HeroCard
        title="Get paid for your care"
        subtitle={
          setUp.isSuccess
            ? 'Finish on the page that opened. This updates when you have.'
            : 'Owners can find and book you only once your payout account is set up.'
        }
      >
        <Button
          compact
          variant="secondary"
          icon="open-in-new"
          label="Set up payout account"
          busy={setUp.isPending}
          needsConnection
          onPress={() => setUp.mutate()}
        />
      </HeroCard>
      {setUp.error && <Banner kind="error" message={setUp.error.message} />}
    </>
  );
}
