import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingSummary } from '@nearpaw/domain';
import { Button, useConfirm, useToasts } from '@/components/ui';
import { space } from '@/constants';
import { useBookingStep } from '@/hooks/useBookings';
import { actionRowsOf, type ActionRow } from './actionTable';

interface Props {
  booking: BookingSummary;
  compact?: boolean;
}

export function ActionButtons({ booking, compact }: Props): ReactElement {
  const confirm = useConfirm();
  const toasts = useToasts();
  const { mutateAsync, isPending, variables } = useBookingStep(booking.id);

  // The outcome is a toast, since these buttons may be gone by the time that it is known.
  const run = async ({ question, step, done }: ActionRow): Promise<void> => {
    if (question && !(await confirm(question(booking)))) return;
    await mutateAsync(step).then(
      () => toasts.success(done),
      (error: Error) => toasts.error(error.message),
    );
  };

  return (
    <View style={styles.row}>
      {actionRowsOf(booking).map((row) => (
        <Button
          key={row.action}
          label={row.label}
          variant={row.variant}
          compact={compact}
          busy={isPending && variables === row.step}
          disabled={isPending && variables !== row.step}
          onPress={() => void run(row)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
