import type { ReactNode } from 'react';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '@nearpaw/domain';
import { Card, Segments, Stepper, Txt } from '@/components/ui';
import type { EditFilters } from '@/hooks/useSearchFilters';
import type { SearchSpot } from '@/lib/search';

const STEPS = [2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM].map((km) => ({
  value: String(km),
  label: `${km} km`,
}));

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
        <Stepper
          label="Radius"
          unit="km"
          value={radiusKm}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          onChange={change}
        />
        <Segments
          label="Usual distances"
          options={STEPS}
          value={String(radiusKm)}
          onChange={(km) => change(Number(km))}
        />
      </Card>
      <Txt variant="small" color="muted">
        {`Around ${place.label}. Caregivers show only if their own area reaches you too.`}
      </Txt>
    </>
  );
}
