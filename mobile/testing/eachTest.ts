import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { placePhone } from './fakes/location';
import { keychain } from './fakes/secureStore';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  keychain.clear();
  placePhone(undefined);
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());
