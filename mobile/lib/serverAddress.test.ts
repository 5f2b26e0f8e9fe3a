import Constants from 'expo-constants';
import { serverAddress } from './serverAddress';

const usual = Constants.expoConfig;
afterEach(() => void Object.assign(Constants, { expoConfig: usual }));

function addressWith(hostUri: string | undefined, extra: object) {
  Object.assign(Constants, { expoConfig: { hostUri, extra } });
  return serverAddress();
}

test.each([
  ['192.0.2.7:8081', { apiPort: '41234' }, 'http://192.0.2.7:41234'],
  ['192.0.2.7:8090', { apiPort: '41234', apiUrl: '' }, 'http://192.0.2.7:41234'],
  ['[2001:db8::7]:8081', { apiPort: '4000' }, 'http://[2001:db8::7]:4000'],
  ['laptop.test:8081', {}, 'http://laptop.test:3000'],
  ['192.0.2.7:8081', { apiUrl: 'https://pets.example', apiPort: '1' }, 'https://pets.example'],
  [undefined, { apiUrl: 'https://pets.example/ ' }, 'https://pets.example'],
])('served from %s with %j, the API is at %s', (hostUri, extra, address) => {
  expect(addressWith(hostUri, extra)).toBe(address);
});

test('a build with no address names the setting', () => {
  expect(() => addressWith(undefined, {})).toThrow('NEARPAW_API_URL');
});
