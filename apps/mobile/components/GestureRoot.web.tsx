// The web loads the gesture library only with the list that is dragged, which keeps it out of start-up.
export { View as GestureRoot } from 'react-native';
