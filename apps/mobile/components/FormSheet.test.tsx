import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { RulesScreen } from '@/app/screens/RulesScreen';
import { renderWithStore } from '@/testing/render';

// Holds the sheet half-way through closing.
jest.mock('./motion', () => {
  const motion = jest.requireActual('./motion');
  return {
    ...motion,
    usePresence: (open) => ({ ...motion.usePresence(open), present: true }),
  };
});

test('a second tap that lands beside a saved sheet asks nothing', async () => {
  await renderWithStore(<RulesScreen />);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Add a rule' }));
  await fireEventAsync.changeText(screen.getByLabelText('Rule'), 'No phone in bed');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Save' })[0]);
  await screen.findByText('No phone in bed');

  await act(async () => void screen.UNSAFE_getAllByType(Modal)[0].props.onRequestClose());
  expect(screen.queryAllByText('Discard your changes?').length).toBe(0);
});
