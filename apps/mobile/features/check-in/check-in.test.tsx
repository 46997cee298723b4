import { localDateOf } from '@habit/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { newId } from '@/data/new-id';
import { openRecordStore } from '@/data/store/record-store';
import { storage } from '@/device/storage';
import { renderApp } from '@/testing/render';

const INSET = 14;
const STEP = 30;
const at = (value) => ({ x: INSET + value * STEP });
const slider = (name) => screen.getByRole('adjustable', { name });

const area = (order, name, target, weight) => ({
  kind: 'areas',
  id: newId(),
  fields: { order, name, target, weight },
});

async function openCheckIn() {
  const store = await renderApp({ records: [area(0, 'Sleep', 10, 1), area(1, 'Work', 5, 3)] });
  expect(await screen.findByText('Not checked in')).toBeOnTheScreen();
  await press('button', 'Check in');
  for (const each of await screen.findAllByRole('adjustable'))
    await fireEventAsync(each, 'layout', {
      nativeEvent: { layout: { width: 2 * INSET + 10 * STEP } },
    });
  return store;
}

const swipe = (name, actionName) =>
  fireEventAsync(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });

function touch(name, handlerName, events) {
  let detector = slider(name);
  while (detector.type !== GestureDetector) detector = detector.parent;
  const gestures = detector.props.gesture.toGestureArray();
  const gesture = gestures.find((each) => each.handlerName === handlerName);
  return act(async () => fireGestureHandler(gesture, events));
}

const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

test('a screen reader sets a slider step by step, within its range', async () => {
  await openCheckIn();
  expect(slider('Sleep')).toHaveAccessibilityValue({ text: 'Not answered, target 10' });
  await swipe('Sleep', 'decrement');
  await swipe('Sleep', 'decrement');
  expect(slider('Sleep')).toHaveAccessibilityValue({ now: 0, text: '0, target 10' });
  await swipe('Sleep', 'increment');
  await swipe('Sleep', 'increment');
  expect(slider('Sleep')).toHaveAccessibilityValue({ now: 2 });
  expect(slider('Work')).toHaveAccessibilityValue({ text: 'Not answered, target 5' });
});

test('a tap, a drag and a mood are saved offline, and Home shows the score', async () => {
  const store = await openCheckIn();
  await touch('Sleep', 'TapGestureHandler', [at(5), at(5), at(5)]);
  await touch(
    'Work',
    'PanGestureHandler',
    [at(1), at(2), at(14)].map((point, index) => ({
      ...point,
      state: index === 0 ? State.BEGAN : State.ACTIVE,
    })),
  );
  expect(slider('Work')).toHaveAccessibilityValue({ now: 10 });
  await touch('Work', 'TapGestureHandler', [at(5), at(5), at(5)]);
  expect(slider('Work')).toHaveAccessibilityValue({ now: 5 });

  await press('button', 'Save');
  expect(screen.getByText('Choose your mood to save')).toBeOnTheScreen();
  await press('radio', /Good/);
  await press('button', 'Save');

  expect(await screen.findByRole('button', { name: /Today's score: 87.5/ })).toBeOnTheScreen();
  const reopened = await openRecordStore(storage, store.userId);
  expect(reopened.state.getState().scores).toEqual({ [localDateOf(Date.now())]: 87.5 });
});
