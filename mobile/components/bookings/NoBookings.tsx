import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { BookingTab, Role } from '@nearpaw/domain';
import { BoneRows, Notice } from '@/components/ui';
import { useListing, useListingGaps } from '@/hooks/useListing';

const WORDS: Record<BookingTab, { title: string } & Record<Role, string>> = {
  upcoming: {
    title: 'Nothing coming up',
    owner: 'A booking shows here once its caregiver accepts.',
    caregiver: 'A request shows here once you accept it.',
  },
  requests: {
    title: 'No requests waiting',
    owner: 'A request stays here until the caregiver answers, within 24 hours.',
    caregiver: 'Owners nearby can send you one while your listing is published.',
  },
  past: {
    title: 'No past bookings',
    owner: 'Completed, declined and cancelled bookings are kept here.',
    caregiver: 'Completed, declined and cancelled bookings are kept here.',
  },
};

const NEXT_STEP = {
  owner: { label: 'Find a caregiver', screen: 'Search' },
  caregiver: { label: 'Open your listing', screen: 'Listing' },
} as const;

interface Props {
  role: Role;
  tab: BookingTab;
  /** Set while requests are waiting, which then come before any other step. */
  onRequests?: () => void;
}

function EmptyTab({ role, tab, onRequests }: Props): ReactElement {
  const navigation = useNavigation();
  const { label, screen } = NEXT_STEP[role];
  return (
    <Notice
      icon="calendar-check-outline"
      title={WORDS[tab].title}
      message={WORDS[tab][role]}
      action={
        onRequests
          ? { label: 'See requests', onPress: onRequests }
          : { label, onPress: () => navigation.navigate('Tabs', { screen }) }
      }
    />
  );
}

/** This is a caregiver's Home, so it is where they learn that no request can reach them. */
function CaregiverHome(props: Props): ReactElement {
  const navigation = useNavigation();
  const { data: listing, isLoading } = useListing();
  const gaps = useListingGaps(listing ?? null);
  if (isLoading) return <BoneRows />;
  if (listing === undefined || gaps.length === 0) return <EmptyTab {...props} />;
  return (
    <Notice
      icon="storefront-outline"
      title="Owners can’t find you yet"
      message="Requests will show here once your listing is published and payouts are set up."
      action={{
        label: listing ? 'Finish your listing' : 'Start your listing',
        onPress: () => navigation.navigate('Tabs', { screen: 'Listing' }),
      }}
    />
  );
}

export function NoBookings(props: Props): ReactElement {
  const awaitsRequests = props.role === 'caregiver' && props.tab !== 'past' && !props.onRequests;
  return awaitsRequests ? <CaregiverHome {...props} /> : <EmptyTab {...props} />;
}
