import { useState, type ReactElement } from 'react';
import { PinMap } from '@/components/map';
import { PlaceField, RadiusControls } from '@/components/places';
import { Banner, Button, Card, GroupHeading, Txt } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';

interface Props {
  form: ListingForm;
  /** True once a save was stopped by text that is not a place yet. */
  unchosen: boolean;
  onTyping: (typing: boolean) => void;
}

export function AreaSection({ form, unchosen, onTyping }: Props): ReactElement {
  const { area, serviceRadiusKm } = form.values;
  // Closed at first, or a thumb that only meant to scroll would move a saved pin.
  const [mapOpen, setMapOpen] = useState(false);
  return (
    <Anchor name="area">
      <GroupHeading>Service area</GroupHeading>
      <Card style={{ gap: space.md }}>
        <PlaceField
          label="Where you’re based"
          value={area && (area.label ?? area.name ?? form.nearby?.label ?? 'Your pin')}
          error={unchosen ? 'Choose a place from the list, or clear this text.' : form.errors.area}
          onTyping={onTyping}
          onChange={({ lat, lng, name, label }) => {
            form.edit({ area: { point: { lat, lng }, name, label } });
            setMapOpen(true);
          }}
        />
        {area && !mapOpen && (
          <Button
            compact
            variant="secondary"
            icon="map-marker-radius-outline"
            label="Move the pin"
            onPress={() => setMapOpen(true)}
          />
        )}
        {area && mapOpen && (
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
        <RadiusControls
          km={serviceRadiusKm}
          onChange={(km) => form.edit({ serviceRadiusKm: km })}
        />
        <Banner message="Owners see only your approximate area, to about 500 m, and never your address." />
      </Card>
    </Anchor>
  );
}
