import type { ReactNode } from 'react';
import { SERVICES, SERVICE_KINDS, type ServiceKind } from '@nearpaw/domain';
import { Tile } from '@/components/ui';
import { serviceLook } from '@/constants';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { serviceLine } from '@/lib/search';
import { TileRow, tileSpeech } from './TileRow';

interface Props {
  service: ServiceKind | undefined;
  counts: Record<ServiceKind, number> | undefined;
  outdated: boolean;
  edit: EditFilters;
}

export function ServiceTiles({ service, counts, outdated, edit }: Props): ReactNode {
  return (
    <TileRow
      title="What"
      label="What kind of care"
      firstChosen={SERVICE_KINDS.findIndex((kind) => kind === service)}
      note={service && { icon: serviceLook[service].icon, text: serviceLine(service) }}
    >
      {SERVICE_KINDS.map((kind) => (
        <Tile
          key={kind}
          {...serviceLook[kind]}
          label={SERVICES[kind].label}
          spoken={tileSpeech(SERVICES[kind].label, counts?.[kind], outdated)}
          hint={serviceLine(kind)}
          count={counts?.[kind]}
          countOutdated={outdated}
          selected={kind === service}
          onPress={() =>
            edit((now) => ({ ...now, service: now.service === kind ? undefined : kind }))
          }
        />
      ))}
    </TileRow>
  );
}
