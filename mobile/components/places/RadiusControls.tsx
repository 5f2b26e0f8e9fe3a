import type { ReactElement } from 'react';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '@nearpaw/domain';
import { Segments, Stepper } from '@/components/ui';

const USUAL = [2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM].map((km) => ({
  value: String(km),
  label: `${km} km`,
}));

interface Props {
  km: number;
  onChange: (km: number) => void;
}

export function RadiusControls({ km, onChange }: Props): ReactElement {
  return (
    <>
      <Stepper
        label="Radius"
        unit="km"
        value={km}
        min={MIN_RADIUS_KM}
        max={MAX_RADIUS_KM}
        onChange={onChange}
      />
      <Segments
        label="Usual distances"
        options={USUAL}
        value={String(km)}
        onChange={(chosen) => onChange(Number(chosen))}
      />
    </>
  );
}
