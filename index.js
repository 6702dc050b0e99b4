import './src/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const platformServices = createNativeServices();

function Root() {
  return createElement(App, { platformServices });
}

AppRegistry.registerComponent(appName, () => Root);
