import { render, screen } from '@testing-library/react-native';
import { takeCrashes } from '@/testing/crashes';
import { CrashGuard } from './CrashGuard';

function Broken(): never {
  throw new Error('Broken on purpose');
}

it('offers a restart in place of a screen that crashes, which a test has to expect', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(takeCrashes()).toEqual([expect.stringContaining('Broken on purpose')]);
});
