import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeletionOutlook } from '@nearpaw/domain';
import { BookingCard } from '@/components/bookings';
import {
  Banner,
  Button,
  GradientHeader,
  GroupHeading,
  QueryView,
  Screen,
  useConfirm,
} from '@/components/ui';
import { space } from '@/constants';
import { useDeleteAccount, useDeletionOutlook } from '@/hooks/useDeletion';
import { DeletionEffects } from './DeletionEffects';

function Outlook({ reason, blockedBy, requests }: DeletionOutlook): ReactElement {
  if (!reason) {
    return (
      <>
        <Banner
          kind="warning"
          title="This can’t be undone"
          message="You will be signed out on every device, and nothing can bring the account back."
        />
        <DeletionEffects requests={requests} />
      </>
    );
  }
  return (
    <>
      <Banner kind="error" title="Not yet" message={reason} />
      {blockedBy.length > 0 && <GroupHeading>Finish first</GroupHeading>}
      <View style={styles.cards}>
        {blockedBy.map((booking) => (
          <BookingCard key={booking.id} booking={booking} />
        ))}
      </View>
    </>
  );
}

export function DeletionView(): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const outlook = useDeletionOutlook();
  const deletion = useDeleteAccount();
  const { data, refetch } = outlook;
  const { reset } = deletion;

  const check = useCallback(() => {
    reset();
    void refetch({ cancelRefetch: false });
  }, [refetch, reset]);
  // The booking in the way may have been cancelled on the screen above.
  useFocusEffect(check);

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'Your data is erased for good.',
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, delete',
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  const [first] = data?.blockedBy ?? [];
  const actions = first ? (
    <Button
      label="Open the booking"
      onPress={() => navigation.navigate('Booking', { id: first.id })}
    />
  ) : data?.reason ? (
    <Button
      variant="secondary"
      label="Check again"
      needsConnection
      busy={outlook.isFetching}
      onPress={check}
    />
  ) : (
    <>
      {deletion.error && <Banner kind="error" message={deletion.error.message} />}
      <Button
        variant="danger"
        label="Delete my account"
        needsConnection
        busy={deletion.isPending}
        onPress={() => void askToDelete()}
      />
    </>
  );

  return (
    <Screen
      header={<GradientHeader title="Delete account" onBack={navigation.goBack} />}
      offlineNote="Deleting your account needs a connection."
      footer={data && actions}
    >
      <QueryView query={outlook}>{(found) => <Outlook {...found} />}</QueryView>
    </Screen>
  );
}

// A booking's card brings the margins that it has in its list.
const styles = StyleSheet.create({ cards: { marginHorizontal: -space.md } });
