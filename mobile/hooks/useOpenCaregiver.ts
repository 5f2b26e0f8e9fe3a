import { useNavigation } from '@react-navigation/native';
import { careNeedParams, type SearchFilters } from '@/lib/search';
import { useStableCallback } from './useStableCallback';

/** Opens a profile with the search carried over. Stable, so that a filter change redraws no row. */
export function useOpenCaregiver(filters: SearchFilters): (id: string) => void {
  const navigation = useNavigation();
  return useStableCallback((id: string) => {
    const { dates, place } = filters;
    // The dates were priced in the searched place's zone, which may not be the caregiver's.
    const zone = dates && place && { zone: place.timeZone };
    navigation.navigate('Caregiver', { id, ...careNeedParams(filters), ...zone });
  });
}
