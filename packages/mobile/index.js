// The app's entry point. The runtime is created outside React, so drive mode
// outlives the screens.

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createRuntime } from './src/drive/runtime';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const runtime = createRuntime(createNativePlatform());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
