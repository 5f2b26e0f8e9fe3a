import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingSummary } from '@nearpaw/domain';
import { Button, useConfirm, useToasts } from '@/components/ui';
import { space } from '@/constants';
import { useBookingStep } from '@/hooks/useBookings';
import { actionRowsOf, CHANGE_ROWS, type ActionRow } from './actionTable';

export const ROW_BUTTON = { flexGrow: 1, minWidth: '45%' } as const;

interface Props {
  booking: BookingSummary;
  compact?: boolean;
  /** Answers this change proposal in place of the booking. */
  changeId?: string;
  /** More buttons for the same row. */
  children?: ReactNode;
}

export function ActionButtons({ booking, compact, changeId, children }: Props): ReactElement {
  const confirm = useConfirm();
  const toasts = useToasts();
  const { mutateAsync, isPending, variables } = useBookingStep(booking.id);
  const pathOf = (step: string): string => (changeId ? `changes/${changeId}/${step}` : step);

  // The outcome is a toast, since these buttons may be gone by the time that it is known.
  const run = async ({ question, step, done }: ActionRow): Promise<void> => {
    if (question && !(await confirm(question(booking)))) return;
    await mutateAsync({ path: pathOf(step) }).then(
      () => toasts.success(done),
      (error: Error) => toasts.error(error.message),
    );
  };

  return (
    <View style={styles.row}>
      {children}
      {actionRowsOf(booking, changeId ? CHANGE_ROWS : undefined).map((row) => (
        <Button
          key={row.action}
          label={row.label}
          variant={row.variant}
          compact={compact}
          needsConnection
          busy={isPending && variables.path === pathOf(row.step)}
          disabled={isPending && variables.path !== pathOf(row.step)}
          onPress={() => void run(row)}
          style={ROW_BUTTON}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
