import { Platform } from 'react-native';
import { willPick } from '@/testing/fakes/photoLibrary';
import { choosePhotos, shrinkPhoto } from './photoLibrary';

it('answers on iOS only once the picker has had time to slide away', async () => {
  jest.useFakeTimers();
  willPick();
  const answered = jest.fn();
  void choosePhotos(1).then(answered);
  await jest.advanceTimersByTimeAsync(500);
  expect(answered).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.runAllTimersAsync();
  expect(answered).toHaveBeenCalledWith([]);
});

it('gives every byte as it was encoded', async () => {
  const bytes = Array.from({ length: 256 }, (_, byte) => byte);
  const base64 = btoa(String.fromCharCode(...bytes));
  const photo = { uri: 'file:///a', width: 1, height: 1, mimeType: 'image/png', base64 };
  willPick([photo]);
  expect([...new Uint8Array(await shrinkPhoto(photo))]).toEqual(bytes);
});
