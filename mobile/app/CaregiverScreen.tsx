import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { StackRoutes } from '@/lib/routes';

type Props = NativeStackScreenProps<StackRoutes, 'Caregiver'>;

export function CaregiverScreen({ route }: Props): ReactNode {
  return <Text role="heading">Caregiver {route.params.id}</Text>;
}
