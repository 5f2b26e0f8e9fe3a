import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { placePhone } from './fakes/location';
import { takeStrays } from './fakes/network';
import { keychain } from './fakes/secureStore';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // A real server answers when it likes, so updates outside act() are expected, not mistakes.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  keychain.clear();
  placePhone(undefined);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
  expect({ requestsOutsideOurServer: takeStrays() }).toEqual({ requestsOutsideOurServer: [] });
});
