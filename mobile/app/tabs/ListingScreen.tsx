import type { ReactElement } from 'react';
import { ListingView } from '@/components/listing';

export function ListingScreen(): ReactElement {
  return <ListingView />;
}
