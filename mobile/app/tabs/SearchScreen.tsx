import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function SearchScreen(): ReactNode {
  return <Text role="heading">Find care</Text>;
}
