import type { ReactNode } from 'react';
import { RadiusControls } from '@/components/places';
import { Card, Txt } from '@/components/ui';
import type { EditFilters } from '@/hooks/useSearchFilters';
import type { SearchSpot } from '@/lib/search';

interface Props {
  place: SearchSpot;
  radiusKm: number;
  edit: EditFilters;
}

export function RadiusPane({ place, radiusKm, edit }: Props): ReactNode {
  const change = (km: number): void => edit((now) => ({ ...now, radiusKm: km }));
  return (
    <>
      <Card>
        <RadiusControls km={radiusKm} onChange={change} />
      </Card>
      <Txt variant="small" color="muted">
        {`Around ${place.label}. Caregivers show only if their own area reaches you too.`}
      </Txt>
    </>
  );
}
