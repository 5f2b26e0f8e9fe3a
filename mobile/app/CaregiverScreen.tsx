import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CaregiverView } from '@/components/caregiver';
import { BookButton } from '@/components/checkout';
import { useAccountId } from '@/hooks/useSession';
import { canBook } from '@/lib/booking';
import type { StackRoutes } from '@/lib/routes';
import { careNeedFromParams } from '@/lib/search';

type Props = NativeStackScreenProps<StackRoutes, 'Caregiver'>;

export function CaregiverScreen({ route, navigation }: Props): ReactNode {
  const { id, ...search } = route.params;
  const accountId = useAccountId();
  return (
    <CaregiverView
      id={id}
      need={careNeedFromParams(search)}
      onBack={navigation.goBack}
      footer={(caregiver) =>
        canBook(caregiver, accountId) && <BookButton caregiver={caregiver} search={search} />
      }
    />
  );
}
