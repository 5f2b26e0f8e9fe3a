import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { fill, interceptOnce, newPerson, noConnection, openApp, tap } from '@/testing';

async function editingBiscuit() {
  const owner = await newPerson();
  const biscuit = { name: 'Biscuit', type: 'dog', weightKg: 12, birthYear: 2019 };
  await owner.call('POST', '/pets', biscuit);
  openApp({ as: owner, link: 'pets' });
  await tap('Biscuit, Dog · 12 kg · born 2019');
  await screen.findByText('Edit Biscuit');
  return async () => (await owner.call('GET', '/pets')).items;
}

it('adds a pet, refusing a weight of 0 and reading a decimal comma', async () => {
  const owner = await newPerson();
  openApp({ as: owner, link: 'pets' });
  await tap('Add a pet');
  await fill('Weight', '0');
  await fill('Birth year (optional)', '19');
  await tap('Save');
  await screen.findByText('Name is required.');
  await screen.findByText('Weight must be from 0.1 to 100 kg.');
  await screen.findByText(/^Birth year must be/);

  await fill('Name', ' Miso ');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'cat');
  await fill('Weight', ' 4,5 kg');
  await fill('Birth year (optional)', ' ');
  await fill('Care notes (optional)', 'Shy at first');
  await tap('Save');
  await screen.findByRole('button', { name: 'Miso, Cat · 4.5 kg' });
  expect((await owner.call('GET', '/pets')).items).toMatchObject([
    { name: 'Miso', type: 'cat', weightKg: 4.5, birthYear: null, careNotes: 'Shy at first' },
  ]);
});

it('edits a pet, and loses nothing when the first save fails', async () => {
  const saved = await editingBiscuit();
  await fill('Weight', '13.5');
  await fill('Birth year (optional)', '');
  interceptOnce('PATCH /pets', noConnection);
  await tap('Save');
  await screen.findByText(/Check your connection/);
  await tap('Save');
  await screen.findByRole('button', { name: 'Biscuit, Dog · 13.5 kg' });
  expect(await saved()).toMatchObject([{ weightKg: 13.5, birthYear: null }]);
});

it('asks before discarding typed text', async () => {
  const saved = await editingBiscuit();
  await fill('Name', 'Crumb');
  await tap('Back');
  await tap('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crumb');
  await tap('Back');
  await tap('Discard');
  await screen.findByRole('button', { name: /^Biscuit, Dog/ });
  expect(await saved()).toMatchObject([{ name: 'Biscuit' }]);
});

it('shows a refused deletion in the server’s words, then deletes', async () => {
  const saved = await editingBiscuit();
  const message = 'Biscuit is in an active booking.';
  interceptOnce('DELETE /pets', async () => Response.json({ message }, { status: 409 }));
  await tap('Delete pet');
  await tap('Delete');
  await screen.findByText(message);

  await tap('Delete pet');
  await tap('Delete');
  await screen.findByText('No pets yet');
  expect(await saved()).toEqual([]);
});

it('says so when a link names a pet that is not there', async () => {
  openApp({ as: await newPerson(), link: 'pets/gone' });
  expect(await screen.findByText('This pet isn’t here')).toBeOnTheScreen();
});
