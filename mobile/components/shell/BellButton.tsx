import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/ui';
import { useUnread } from '@/hooks/useUnread';

/** Reads its own count, so that a new notification renders nothing else in its header. */
export function BellButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="bell-outline"
      label="Notifications"
      count={useUnread('notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
