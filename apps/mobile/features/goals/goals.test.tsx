import { http } from '@habit/contract/send';
import { DAY_MS, toStamp } from '@habit/core';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { GoalsScreen } from '@/app/screens/GoalsScreen';
import { endSession } from '@/data/session';
import { liveRecords } from '@/data/store/selectors';
import { files } from '@/device/files';
import { renderWithStore } from '@/testing/render';
import { imageFile, keepPicked } from './kept-images';
import { useImageUploads } from './use-image-uploads';
import { countWaitingImages, uploadWaitingImages } from './waiting-images';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const pro = { user: { proExpiresAt: toStamp(Date.now() + DAY_MS) } };
const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const goalsIn = (store) => liveRecords(store.state.getState(), 'goals');

function Uploads() {
  useImageUploads();
  return null;
}

function pickerFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('a photo');
  return file;
}

async function chooseImageForNewGoal(granted) {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  const store = await renderWithStore(<GoalsScreen />, pro);
  await press('Add a goal');
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Sail');
  await press('Choose an image');
  return store;
}

test('with photos denied, the hint shows and the goal is saved without an image', async () => {
  const store = await chooseImageForNewGoal(false);
  expect(await screen.findByText('Enable photos in settings')).toBeOnTheScreen();
  await press('Save');
  await waitFor(() => expect(goalsIn(store)).toMatchObject([{ title: 'Sail', imagePath: null }]));
});

test("a picked image outlasts the picker's cache, and waits until the server has it", async () => {
  const picked = pickerFile();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: picked.uri, type: 'image', width: 4, height: 3 }],
  });
  const store = await chooseImageForNewGoal(true);
  await screen.findByText('Remove image');
  await press('Save');
  await screen.findByText('Image not uploaded yet');
  picked.delete();
  const [{ imagePath }] = goalsIn(store);
  expect(await new File(Paths.document, imageFile(store.userId, imagePath)).text()).toBe('a photo');
  await expect(uploadWaitingImages(store.userId)).rejects.toThrow('Network Error');
  expect(await countWaitingImages(store.userId)).toBe(1);

  const sent = [];
  http.defaults.adapter = async ({ method, url }) => (
    sent.push(`${method} ${url}`),
    { data: { ids: [] } }
  );
  await act(() => uploadWaitingImages(store.userId));
  expect(sent).toContain(`put /${imagePath}`);
  expect(await countWaitingImages(store.userId)).toBe(0);
});

test.each([
  ['a sign-out removes', 'remove', false],
  ['an expired sign-in keeps', 'keep', true],
])('%s the image files; a shared export always goes', async (_, records, kept) => {
  const { userId } = await renderWithStore(<Uploads />, pro);
  const path = await act(() => keepPicked(userId, pickerFile().uri, toStamp(Date.now())));
  await files.offer('check-ins.csv', 'text/csv', new ArrayBuffer(3));
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(shared.size).toBe(3);

  await act(() => endSession(records));
  await screen.unmountAsync();
  await waitFor(() => expect(shared.exists).toBe(false));
  await waitFor(() => expect(new File(Paths.document, imageFile(userId, path)).exists).toBe(kept));
});
