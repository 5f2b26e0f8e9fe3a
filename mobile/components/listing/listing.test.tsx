import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { fill, newPerson, openApp, tap } from '@/testing';
import { placePhone } from '@/testing/fakes/location';

// Visiting the stand-in's page is all that its set-up takes.
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn((url: string) => fetch(url)) }));

it('takes a new caregiver through the editor and payouts into search', async () => {
  const me = await newPerson({ roles: ['caregiver'] });
  placePhone({ lat: 59.9139, lng: 10.7522 });
  openApp({ as: me });
  await screen.findByText('Owners can’t find you yet');
  await tap('Start your listing');
  await tap('Use my location');
  await screen.findByText('Currency: NOK');
  await tap('Cats', 'checkbox');
  await fill('Heaviest pet you take', '7,5');
  await tap('Home visits', 'switch');
  await fill('Home visits price', '1.200');
  await fill('Years of experience', '2');
  await tap('Publish');
  await screen.findByText(/1\.200 could mean thousands or decimals/);
  await fill('Home visits price', 'kr 199,50');
  await tap('Publish');
  await screen.findByText('1 step until owners can find you');

  await tap(/^Set up payouts/);
  await tap('Set up payout account');
  await screen.findByText('Ready');
  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/^http/));
  await tap('Listing', 'tab');
  await screen.findByText('You’re live');
  await tap('Bookings', 'tab');
  await screen.findByText('Nothing coming up');

  const owner = await newPerson();
  const { items } = await owner.call('GET', '/caregivers/search?lat=59.91&lng=10.75&pet=cat:7.5');
  expect(items).toContainEqual(
    expect.objectContaining({
      id: me.id,
      priceFrom: expect.objectContaining({ priceCents: 19950, currency: 'NOK' }),
    }),
  );
});
