import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { careNeedParams, type SearchFilters } from '@/lib/search';

/** Opens a profile with the search carried over. Stable, so that a filter change redraws no row. */
export function useOpenCaregiver(filters: SearchFilters): (id: string) => void {
  const navigation = useNavigation();
  const latest = useRef(filters);
  useEffect(() => {
    latest.current = filters;
  }, [filters]);
  return useCallback(
    (id) => {
      const { dates, place } = latest.current;
      // The dates were priced in the searched place's zone, which may not be the caregiver's.
      const zone = dates && place && { zone: place.timeZone };
      navigation.navigate('Caregiver', { id, ...careNeedParams(latest.current), ...zone });
    },
    [navigation],
  );
}
