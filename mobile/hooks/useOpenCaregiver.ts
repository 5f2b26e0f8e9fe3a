import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { careNeedParams, type CareNeed } from '@/lib/search';

/** Opens a profile with the search carried over. Stable, so that a filter change redraws no row. */
export function useOpenCaregiver(need: CareNeed): (id: string) => void {
  const navigation = useNavigation();
  const latest = useRef(need);
  useEffect(() => {
    latest.current = need;
  }, [need]);
  return useCallback(
    (id) => navigation.navigate('Caregiver', { id, ...careNeedParams(latest.current) }),
    [navigation],
  );
}
