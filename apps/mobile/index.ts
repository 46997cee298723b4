import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './app/App';

const start = (): void => registerRootComponent(App);

// A stack trace that reaches the script's top level makes V8 parse all of it again, so the web starts
// from outside it. A phone needs its root component registered at once.
if (Platform.OS === 'web') queueMicrotask(start);
else start();
