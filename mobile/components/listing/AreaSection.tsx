import type { ReactElement } from 'react';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@nearpaw/domain';
import { PinMap } from '@/components/map';
import { PlaceField } from '@/components/places';
import { Banner, Card, GroupHeading, Stepper, Txt } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';

export function AreaSection({ form }: { form: ListingForm }): ReactElement {
  const { area, serviceRadiusKm } = form.values;
  return (
    <Anchor name="area">
      <GroupHeading>Service area</GroupHeading>
      <Card style={{ gap: space.md }}>
        <PlaceField
          label="Where you’re based"
          value={area && (area.label ?? area.name ?? form.nearby?.label ?? 'Your pin')}
          error={form.errors.area}
          onChange={({ lat, lng, name, label }) =>
            form.edit({ area: { point: { lat, lng }, name, label } })
          }
        />
        {area && (
          <>
            <PinMap
              point={area.point}
              radiusKm={serviceRadiusKm}
              onMove={(point) => form.edit({ area: { point } })}
            />
            <Txt variant="small" color="muted">
              A place that you look up is only a town’s centre. Tap the map or drag the pin to where
              you live.
            </Txt>
          </>
        )}
        <Stepper
          label="Radius"
          unit="km"
          value={serviceRadiusKm}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          onChange={(km) => form.edit({ serviceRadiusKm: km })}
        />
        <Banner message="Owners see only your approximate area, rounded to about 500 m. Your address is never saved." />
      </Card>
    </Anchor>
  );
}
