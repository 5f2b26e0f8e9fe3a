import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, DayRangeCalendar, FeedbackProvider, Field, QueryView, Sheet, Txt } from '.';
import { useConfirm, useToasts, type DaySpan } from '.';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function Editor({ locked }: { locked?: boolean }) {
  const [open, setOpen] = useState(true);
  const confirm = useConfirm();
  const toasts = useToasts();
  const remove = async () => {
    if (!(await confirm({ title: 'Remove it?', confirmLabel: 'Yes' }))) return;
    setOpen(false);
    toasts.success('Removed');
  };
  return (
    <Sheet
      {...{ open, locked }}
      onClose={() => setOpen(false)}
      title="Edit"
      footer={<Button label="Remove" onPress={remove} />}
    >
      <Field label="Weight" />
    </Sheet>
  );
}

test('a sheet asks its question on top of itself, and its toast outlives it', async () => {
  // On a real clock, a busy machine can outlast the toast.
  jest.useFakeTimers();
  render(<Editor />, { wrapper: FeedbackProvider });
  press('Remove');
  press('Cancel');
  press('Remove');
  expect(screen.getByLabelText('Weight')).toBeOnTheScreen();
  press('Yes');
  await waitFor(() => expect(screen.queryByLabelText('Weight')).toBeNull());
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('a locked sheet can’t be closed', () => {
  render(<Editor locked />, { wrapper: FeedbackProvider });
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});

test('two taps choose days, never backwards or across a blocked day', () => {
  const chosen = jest.fn();
  function Days() {
    const [value, setValue] = useState<DaySpan>();
    const choose = (span: DaySpan) => {
      chosen(span);
      setValue(span);
    };
    const blocked = [{ start: '2030-03-20' }];
    return <DayRangeCalendar {...{ value, blocked }} onChange={choose} minDate="2030-03-05" />;
  }
  render(<Days />);
  const tap = (...days: number[]) => days.forEach((day) => press(`${day} March 2030`));

  tap(4, 20);
  expect(chosen).not.toHaveBeenCalled();
  tap(12, 10, 14);
  expect(chosen).toHaveBeenLastCalledWith({ start: '2030-03-10', end: '2030-03-14' });
  tap(18, 22);
  expect(chosen).toHaveBeenLastCalledWith({ start: '2030-03-22' });
  tap(22);
  expect(chosen).toHaveBeenLastCalledWith({ start: '2030-03-22', end: '2030-03-22' });
});

test('a failed refresh keeps the data on screen and offers another try', () => {
  const refetch = jest.fn();
  render(
    <QueryView
      query={{ data: 'Biscuit', error: new Error('No luck'), fetchStatus: 'idle', refetch }}
    >
      {(name) => <Txt>{name}</Txt>}
    </QueryView>,
  );
  expect(screen.getByText('Biscuit')).toBeOnTheScreen();
  expect(screen.getByText('No luck')).toBeOnTheScreen();
  press('Try again');
  expect(refetch).toHaveBeenCalledTimes(1);
});
