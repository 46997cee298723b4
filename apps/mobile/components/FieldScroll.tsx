import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { isMotionReduced } from './motion';

/** Room under a field for its hint or error. */
const CLEARANCE = 48;

type FieldScrollProps = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle' | 'tabIndex'
> & { ref?: Ref<ScrollView> };

const KeepInView = createContext<() => void>(() => undefined);

/** For a field to call when it takes the focus, and when it grows while it has it. */
export function useKeepInView(): () => void {
  return use(KeepInView);
}

function FollowingScroll({ ref, ...props }: FieldScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const ownField = useRef<unknown>(null);
  useImperativeHandle(ref, () => scroller.current!);

  function reveal(): void {
    const field = TextInput.State.currentlyFocusedInput();
    // The focus may be in a sheet that lies over this.
    if (!field || field !== ownField.current || !content.current || !shown.current.height) return;
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + CLEARANCE - shown.current.height;
      if (y > shown.current.top) scroller.current?.scrollTo({ y, animated: !isMotionReduced() });
    });
  }

  function keepInView(): void {
    ownField.current = TextInput.State.currentlyFocusedInput();
    if (Keyboard.isVisible()) reveal();
  }

  const onKeyboard = useEffectEvent(reveal);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => subscription.remove();
  }, []);

  return (
    <KeepInView value={keepInView}>
      <ScrollView
        ref={scroller}
        innerViewRef={content as RefObject<View>}
        onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
        {...props}
      />
    </KeepInView>
  );
}

// Android and browsers scroll to the focused field by themselves.
const Scroll = Platform.OS === 'ios' ? FollowingScroll : ScrollView;

/** Scrolls a form inside `KeyboardSafe`, and keeps the field being typed in above the keyboard. */
export function FieldScroll(props: FieldScrollProps): ReactElement {
  return <Scroll keyboardShouldPersistTaps="handled" {...props} />;
}
