import type { ReactNode, Ref } from 'react';
import { Platform } from 'react-native';
import { PlaceField, type PlaceFieldHandle } from '@/components/places';
import { BellButton } from '@/components/shell';
import { GradientHeader, RoundButton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { householdText, type HouseholdMember, type SearchSpot } from '@/lib/search';

interface Props {
  place: SearchSpot | undefined;
  household: HouseholdMember[];
  onPlace: (place: SearchSpot) => void;
  field: Ref<PlaceFieldHandle>;
  refreshing: boolean;
  onRefresh: () => void;
}

export function SearchHeader({
  place,
  household,
  onPlace,
  field,
  refreshing,
  onRefresh,
}: Props): ReactNode {
  const { data: account } = useAccount();
  return (
    <GradientHeader
      title={`Find care for ${householdText(household)}`}
      avatar={account && { name: account.displayName, uri: account.avatarUrl }}
      right={
        <>
          {/* A browser has no pull to refresh. */}
          {Platform.OS === 'web' && place && (
            <RoundButton icon="refresh" label="Refresh" disabled={refreshing} onPress={onRefresh} />
          )}
          <BellButton />
        </>
      }
    >
      <PlaceField ref={field} label="Location" hideLabel value={place?.label} onChange={onPlace} />
    </GradientHeader>
  );
}
