import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** How far a finger goes sideways before it counts as a drag and not a scroll. */
export const DRAG_SLOP = 8;

export interface TrackInputProps {
  label: string;
  min: number;
  max: number;
  value: number | undefined;
  spokenValue: string;
  /** A tap or a drag at this distance from the left edge of a track of this width. */
  onPoint: (x: number, width: number) => void;
  /** An arrow key, or a screen reader's swipe. */
  onStep: (steps: number) => void;
  onJump: (value: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
