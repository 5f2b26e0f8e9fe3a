import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CaregiverView } from '@/components/caregiver';
import type { StackRoutes } from '@/lib/routes';
import { careNeedFromParams } from '@/lib/search';

type Props = NativeStackScreenProps<StackRoutes, 'Caregiver'>;

export function CaregiverScreen({ route, navigation }: Props): ReactNode {
  const { id, ...search } = route.params;
  return <CaregiverView id={id} need={careNeedFromParams(search)} onBack={navigation.goBack} />;
}
