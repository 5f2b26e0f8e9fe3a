import { memo, type ReactNode } from 'react';
import { SERVICES, SERVICE_KINDS, type ServiceKind } from '@nearpaw/domain';
import { Tile } from '@/components/ui';
import { serviceLook } from '@/constants';
import type { FilterTap } from '@/hooks/useFilterTap';
import { serviceLine } from '@/lib/search';
import { TileRow, tileSpeech } from './TileRow';

interface TileProps {
  kind: ServiceKind;
  count: number | undefined;
  outdated: boolean;
  chosen: boolean;
  tapFor: FilterTap;
}

const ServiceTile = memo(function ServiceTile({
  kind,
  count,
  outdated,
  chosen,
  tapFor,
}: TileProps) {
  const { label } = SERVICES[kind];
  return (
    <Tile
      {...serviceLook[kind]}
      label={label}
      spoken={tileSpeech(label, count, outdated)}
      hint={serviceLine(kind)}
      count={count}
      countOutdated={outdated}
      selected={chosen}
      {...tapFor((now) => ({ ...now, service: now.service === kind ? undefined : kind }))}
    />
  );
});

interface Props {
  service: ServiceKind | undefined;
  counts: Record<ServiceKind, number> | undefined;
  outdated: boolean;
  tapFor: FilterTap;
}

export function ServiceTiles({ service, counts, outdated, tapFor }: Props): ReactNode {
  return (
    <TileRow
      title="What"
      label="What kind of care"
      firstChosen={SERVICE_KINDS.findIndex((kind) => kind === service)}
      note={service && { icon: serviceLook[service].icon, text: serviceLine(service) }}
    >
      {SERVICE_KINDS.map((kind) => (
        <ServiceTile
          key={kind}
          {...{ kind, outdated, tapFor }}
          count={counts?.[kind]}
          chosen={kind === service}
        />
      ))}
    </TileRow>
  );
}
