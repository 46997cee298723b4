// Jest uses this in every test: on Android the library can't be imported without its native side.
export default function DateTimePicker(): null {
  return null;
}

export const DateTimePickerAndroid = { open: (): void => {} };
