import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { SearchView } from '@/components/search';
import { useSearchFilters } from '@/hooks/useSearchFilters';
import type { TabRoutes } from '@/lib/routes';

export function SearchScreen({ route }: BottomTabScreenProps<TabRoutes, 'Search'>): ReactNode {
  const [filters, edit] = useSearchFilters(route.params);
  return filters && <SearchView filters={filters} edit={edit} />;
}
