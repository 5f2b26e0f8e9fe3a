import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaregiverView } from '@/components/caregiver';
import { MessageButton } from '@/components/chat';
import { BookButton } from '@/components/checkout';
import { space } from '@/constants';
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
        caregiver.id !== accountId && (
          <View style={styles.row}>
            <View style={styles.half}>
              <MessageButton userId={caregiver.id} />
            </View>
            {canBook(caregiver, accountId) && (
              <View style={styles.half}>
                <BookButton caregiver={caregiver} search={search} />
              </View>
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '48%' },
});
