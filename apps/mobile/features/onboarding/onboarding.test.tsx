import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/app/routes';
import { newId } from '@/data/new-id';
import { renderApp } from '@/testing/render';

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const expectToBeOn = (name) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
const goBack = () => act(async () => navigationRef.goBack());

test('going back asks only while there are choices to lose', async () => {
  const fields = { name: 'Music', target: 7, weight: 1, order: 0, archived: true };
  await renderApp({ records: [{ kind: 'areas', id: newId(), fields }] });
  await press('Choose areas');
  await screen.findByText('Start tracking');
  await goBack();
  await expectToBeOn('Home');

  await press('Choose areas');
  await press('Sleep', 'switch');
  await goBack();
  await press('Keep editing');
  await expectToBeOn('Onboarding');
  await goBack();
  await press('Discard');
  await expectToBeOn('Home');

  await press('Choose areas');
  await press('Sleep', 'switch');
  await press('Start tracking');
  await expectToBeOn('Home');
});
