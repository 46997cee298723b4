import { useRef, type KeyboardEvent, type PointerEvent, type ReactElement } from 'react';
import { Box } from '../plain';
import { DRAG_SLOP, type TrackInputProps } from './track-input';

const STEP_KEYS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 3,
  PageDown: -3,
};
// With pan-y the browser takes a vertical swipe for scrolling, and cancels the pointer.
const SURFACE = {
  touchAction: 'pan-y',
  cursor: 'pointer',
  userSelect: 'none',
  borderRadius: 10,
} as const;

export function TrackInput({
  label,
  min,
  max,
  value,
  spokenValue,
  onPoint,
  onStep,
  onJump,
  style,
  children,
}: TrackInputProps): ReactElement {
  const press = useRef<{ x: number; y: number; left: number; width: number; dragging: boolean }>(
    null,
  );

  function onPointerDown({
    currentTarget,
    pointerId,
    button,
    clientX: x,
    clientY: y,
  }: PointerEvent): void {
    if (button !== 0) return;
    const { left, width } = currentTarget.getBoundingClientRect();
    press.current = { x, y, left, width, dragging: false };
    currentTarget.setPointerCapture(pointerId);
  }

  function onPointerMove({ clientX, clientY }: PointerEvent): void {
    const start = press.current;
    if (!start) return;
    const [across, down] = [Math.abs(clientX - start.x), Math.abs(clientY - start.y)];
    start.dragging ||= across > DRAG_SLOP && across > down;
    if (start.dragging) onPoint(clientX - start.left, start.width);
    else if (down > 2 * DRAG_SLOP) press.current = null;
  }

  function onPointerUp({ clientX }: PointerEvent): void {
    if (press.current) onPoint(clientX - press.current.left, press.current.width);
    press.current = null;
  }

  function onKeyDown(event: KeyboardEvent): void {
    const steps = STEP_KEYS[event.key];
    const jump = /^\d$/.test(event.key) ? Number(event.key) : { Home: min, End: max }[event.key];
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (steps !== undefined) onStep(steps);
    else if (jump !== undefined) onJump(jump);
    else return;
    event.preventDefault();
  }

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value ?? min}
      aria-valuetext={spokenValue}
      style={SURFACE}
      {...{ onPointerDown, onPointerMove, onPointerUp, onKeyDown }}
      onPointerCancel={() => (press.current = null)}
    >
      <Box style={style}>{children}</Box>
    </div>
  );
}
