export function ShareWinButton(_props: { text: string }): null {
  return null;
}
