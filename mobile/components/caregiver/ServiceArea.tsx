import type { ReactElement } from 'react';
import type { PublicCaregiver } from '@nearpaw/domain';
import { AreaMap } from '@/components/map';
import { Card, Txt } from '@/components/ui';

export function ServiceArea({ caregiver }: { caregiver: PublicCaregiver }): ReactElement {
  const { areaLabel, point, serviceRadiusKm } = caregiver;
  return (
    <Card>
      <AreaMap centre={point} radiusKm={serviceRadiusKm} areaLabel={areaLabel} />
      <Txt bold>
        Within {serviceRadiusKm} km of {areaLabel}
      </Txt>
      <Txt variant="small" color="muted">
        An approximate area. Agree addresses in chat.
      </Txt>
    </Card>
  );
}
