import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { BoxProps, PlainTextProps } from './plain-props';

export const Box: ComponentType<BoxProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
