import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { FieldScroll } from './FieldScroll';
import { TextField } from './TextField';

// React Native's stand-in for ScrollView hands out no content view.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const { Component } = jest.requireActual('react');
  class Scroller extends Component {
    scrollTo = jest.fn();
    render() {
      if (this.props.innerViewRef) this.props.innerViewRef.current = {};
      return this.props.children;
    }
  }
  return { __esModule: true, default: Scroller };
});

const keyboard = (event) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
const scrolledTo = ({ current }) => current.scrollTo.mock.calls.map(([{ y }]) => y);

afterEach(() => keyboard('keyboardDidHide'));

test('on iOS, a field that the keyboard covers is scrolled to, and again as it grows', async () => {
  const [page, sheet] = [createRef(), createRef()];
  let height = 50;
  const field = { measureLayout: (_, measured) => measured(0, 900, 300, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  await renderAsync(
    <FieldScroll ref={page}>
      <FieldScroll ref={sheet}>
        <TextField label="Win" multiline />
      </FieldScroll>
    </FieldScroll>,
  );
  for (const { props } of screen.UNSAFE_getAllByType(ScrollView))
    props.onLayout?.({ nativeEvent: { layout: { height: 300 } } });

  await fireEventAsync(screen.getByLabelText('Win'), 'focus');
  await keyboard('keyboardDidShow');
  height = 70;
  await fireEventAsync(screen.getByLabelText('Win'), 'layout');

  expect(scrolledTo(sheet)).toEqual(Platform.OS === 'ios' ? [698, 718] : []);
  expect(scrolledTo(page)).toEqual([]);
});
