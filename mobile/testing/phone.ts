// What a phone provides and Node lacks. Everything above these modules is the real app.
import 'react-native-gesture-handler/jestSetup';
import { phoneFetch, PhoneXhr } from './fakes/network';
import { PhoneSocket } from './fakes/socket';

Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneSocket, XMLHttpRequest: PhoneXhr });

jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-location', () => require('./fakes/location'));
jest.mock('expo-image-picker', () => require('./fakes/photoLibrary'));
jest.mock('expo-image-manipulator', () => require('./fakes/photoLibrary'));
jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { extra: { apiUrl: process.env.NEARPAW_API_URL } } },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakes/netInfo'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, and FlashList draws no rows in a window of no size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// Android draws its map in a web view, which needs Metro to serve it.
jest.mock('@/components/map/LeafletMap', () => ({ __esModule: true, default: () => null }));
