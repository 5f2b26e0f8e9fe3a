import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, interceptOnce, newPerson, openApp, tap, type Person } from '@/testing';
import { encoded, willPick } from '@/testing/fakes/photoLibrary';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC';

const photo = (name: string, more: object = {}) => ({
  uri: `file:///${name}`,
  width: 3024,
  height: 4032,
  mimeType: 'image/heic',
  base64: ONE_PIXEL_PNG,
  ...more,
});

const A_PHOTO = expect.stringMatching(/^\/photos\/\w+\.jpg$/);

async function startPet() {
  const me = await newPerson();
  openApp({ as: me, link: 'pets' });
  await tap('Add a pet');
  await fill('Name', 'Biscuit');
  await fill('Weight', '12');
  return me;
}

async function savedPet(me: Person) {
  await screen.findByRole('button', { name: /^Biscuit, Dog/ });
  return (await me.call('GET', '/pets')).items[0];
}

it('shrinks a HEIC photo, makes Save wait for it, and tries again after a failure', async () => {
  const me = await startPet();
  let fail: (() => void) | undefined;
  const down = new Response('{"message": "Something went wrong."}', { status: 500 });
  interceptOnce('POST /photos', () => new Promise((answer) => (fail = () => answer(down))));
  willPick([photo('biscuit')]);
  await tap('Add a photo');
  await screen.findByRole('button', { name: 'Uploading photo…', disabled: true });
  await waitFor(() => expect(fail).toBeDefined());
  expect(encoded).toEqual([{ uri: 'file:///biscuit', format: 'jpeg', height: 1600 }]);

  fail!();
  await screen.findByText('The photo didn’t upload');
  await screen.findByRole('button', { name: 'Save without the new photo' });
  await tap('Try again');
  await tap('Save');
  expect(await savedPet(me)).toMatchObject({ weightKg: 12, photoUrl: A_PHOTO });

  await tap(/^Biscuit, Dog/);
  await tap('Change photo');
  await tap('Remove photo');
  await tap('Save');
  await waitFor(async () => expect((await savedPet(me)).photoUrl).toBeNull());
});

it('explains denied access with a way to Settings, and works once it is allowed', async () => {
  const me = await startPet();
  willPick('denied');
  await tap('Add a photo');
  await screen.findByText(/In Settings, open .* allow Nearpaw/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  willPick();
  await tap('Add a photo');
  await waitFor(() => expect(screen.queryByText('Photo access is off')).toBeNull());

  willPick([photo('small', { width: 800, height: 600, mimeType: 'image/png' })]);
  await tap('Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(encoded).toEqual([{ uri: 'file:///small', format: 'png' }]);
  await tap('Save');
  expect(await savedPet(me)).toMatchObject({ photoUrl: A_PHOTO });
});

it('says why a file won’t do, and offers no second try at it', async () => {
  await startPet();
  for (const [base64, reason] of [
    [undefined, /can’t be opened as a photo/],
    [btoa('GIF89a'), /That file is a GIF/],
  ] as const) {
    willPick([photo('odd', { base64 })]);
    await tap('Add a photo');
    await screen.findByText(reason);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  }
  expect(screen.getByLabelText('Name').props.value).toBe('Biscuit');
});

it('gives a listing up to eight photos, and saves the chosen cover first', async () => {
  const me = await newPerson({ roles: ['caregiver'] });
  const listing = { lat: 52.5, lng: 13.4, serviceRadiusKm: 10, petTypes: ['dog'], maxWeightKg: 30 };
  await me.call('PUT', '/me/caregiver', {
    ...listing,
    experienceYears: 1,
    published: false,
    offers: [],
  });
  const saved = async () => {
    await tap('Save draft');
    await waitFor(() => expect(screen.queryByText('Unsaved changes')).toBeNull());
    return (await me.call('GET', '/me/caregiver')).photoUrls;
  };
  openApp({ as: me, link: 'listing' });
  willPick(Array.from({ length: 9 }, (_, n) => photo(`garden-${n}`)));
  await tap('Add photos');
  await screen.findByText('There was room for only 8 of those 9 photos.');
  const before = await saved();
  expect(before).toEqual(Array(8).fill(A_PHOTO));
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();

  await tap('Photo 3 of 8');
  await tap('Make it the cover');
  await tap('Photo 2 of 8');
  await tap('Remove photo');
  expect(await saved()).toEqual([before[2], before[1], ...before.slice(3)]);
});
