import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PublicCaregiver } from '@nearpaw/domain';
import { Button } from '@/components/ui';
import type { LinkParams } from '@/lib/routes';

interface Props {
  caregiver: PublicCaregiver;
  /** Carried over to the request. */
  search: LinkParams;
}

export function BookButton({ caregiver: { id }, search }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon="calendar-check"
      label="Book"
      needsConnection
      onPress={() => navigation.navigate('BookingRequest', { ...search, id })}
    />
  );
}
