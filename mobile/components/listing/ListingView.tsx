import { useState, type ReactElement } from 'react';
import type { Listing } from '@nearpaw/domain';
import { TabHeader, useDiscardGuard } from '@/components/shell';
import { QueryView, Screen, Segments } from '@/components/ui';
import { useListing } from '@/hooks/useListing';
import { useListingForm } from '@/hooks/useListingForm';
import { CalendarPage } from './CalendarPage';
import { DetailsPage } from './DetailsPage';

const PAGES = [
  { value: 'details', label: 'Details', icon: 'pencil-outline' },
  { value: 'calendar', label: 'Calendar', icon: 'calendar-month-outline' },
] as const;

const TITLE = 'Your listing';

export function ListingView(): ReactElement {
  const query = useListing();
  // Draws what stands in for the listing, or a banner above it when a refresh fails.
  const state = <QueryView query={query}>{() => null}</QueryView>;
  return query.data === undefined ? (
    <Screen header={<TabHeader title={TITLE} />}>{state}</Screen>
  ) : (
    <Pages listing={query.data} state={state} />
  );
}

function Pages({ listing, state }: { listing: Listing | null; state: ReactElement }): ReactElement {
  const [page, setPage] = useState<(typeof PAGES)[number]['value']>('details');
  const form = useListingForm(listing);
  useDiscardGuard(form.dirty);

  const header = <TabHeader title={TITLE} pill={form.dirty ? 'Unsaved changes' : undefined} />;
  // Dates belong to a listing's time zone, so the calendar waits for the first save.
  const pages = listing && (
    <Segments label="Listing pages" options={PAGES} value={page} onChange={setPage} />
  );
  return listing && page === 'calendar' ? (
    <CalendarPage header={header} timeZone={listing.timeZone}>
      {pages}
    </CalendarPage>
  ) : (
    <DetailsPage header={header} listing={listing} form={form}>
      {pages}
      {state}
    </DetailsPage>
  );
}
