import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { timeZoneField } from '@nearpaw/domain';
import { RequestView } from '@/components/checkout';
import type { StackRoutes } from '@/lib/routes';
import { careNeedFromParams } from '@/lib/search';

type Props = NativeStackScreenProps<StackRoutes, 'BookingRequest'>;

export function BookingRequestScreen({ route }: Props): ReactElement {
  const { id, zone, ...search } = route.params;
  return (
    <RequestView
      id={id}
      need={careNeedFromParams(search)}
      searchedZone={timeZoneField.safeParse(zone).data}
    />
  );
}
