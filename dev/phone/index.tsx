// The dev entry point for a phone: the native platform with simulated location and local push.

import { AppRegistry } from 'react-native';
import { App } from '../../packages/mobile/App';
import { name as appName } from '../../packages/mobile/app.json';
import { createRuntime } from '../../packages/mobile/src/drive/runtime';
import { createNativePlatform } from '../../packages/mobile/src/platform/native/createNativePlatform';
import { createDrivePlayer } from '../simulation/drivePlayer';
import { createLocalPush } from '../simulation/localPush';
import { addDriveMenu } from './driveMenu';
import { createSimulatedLocation } from './simulatedLocation';

const nativePlatform = createNativePlatform();
// The car has no signal until the dev server has supplied a drive.
const player = createDrivePlayer(nativePlatform.clock, {
  position: { lat: 0, lng: 0 },
  isSignalLost: true,
});
const runtime = createRuntime({
  ...nativePlatform,
  location: createSimulatedLocation(player, nativePlatform.location),
  push: createLocalPush(),
});

const { serverUrl } = nativePlatform.network;
addDriveMenu(player, serverUrl).catch(error =>
  console.error(
    `Cannot load drives from ${serverUrl}. Start "npm run dev" and reload.`,
    error
  )
);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
