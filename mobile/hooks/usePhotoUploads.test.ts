import { act, renderHook } from '@testing-library/react-native';
import { choosePhotos, shrinkPhoto } from '@/services/photoLibrary';
import { sendPhoto } from '@/services/photos';
import { usePhotoUploads } from './usePhotoUploads';

jest.mock('@/services/photoLibrary');
jest.mock('@/services/photos');

it('never sends a photo whose screen or session ended while it was being resized', async () => {
  let resized!: (bytes: ArrayBuffer) => void;
  jest.mocked(choosePhotos).mockResolvedValue([{ uri: 'file:///a', width: 1, height: 1 }]);
  jest.mocked(shrinkPhoto).mockReturnValue(new Promise((done) => (resized = done)));
  const { result, unmount } = renderHook(() => usePhotoUploads(jest.fn()));
  await act(() => result.current.choose(1));
  expect(shrinkPhoto).toHaveBeenCalled();
  unmount();
  await act(async () => resized(new ArrayBuffer(1)));
  expect(sendPhoto).not.toHaveBeenCalled();
});

it('stops sending a photo that is cancelled, and goes on with the next', async () => {
  const photo = { uri: 'file:///a', width: 1, height: 1 };
  jest.mocked(choosePhotos).mockResolvedValue([photo, photo]);
  jest.mocked(shrinkPhoto).mockResolvedValue(new ArrayBuffer(1));
  const send = jest.mocked(sendPhoto).mockReturnValue(new Promise(() => undefined));
  const { result } = renderHook(() => usePhotoUploads(jest.fn()));
  await act(() => result.current.choose(2));
  await act(async () => result.current.drop(result.current.pending.slice(0, 1)));
  expect(send.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
});
