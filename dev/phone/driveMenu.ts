// Adds the dev server's drives and the player's controls to React Native's Dev Menu.

import axios from 'axios';
import { DevSettings } from 'react-native';
import { DEV_PATHS, type PreviewRegion } from '../server/devResources';
import type { DrivePlayer } from '../simulation/drivePlayer';

const SPEED_STEP_KMH = 10;

export async function addDriveMenu(
  player: DrivePlayer,
  serverUrl: string
): Promise<void> {
  const { data: region } = await axios.get<PreviewRegion>(
    serverUrl + DEV_PATHS.region
  );
  const { getState } = player.store;
  player.placeCar(region.center);
  player.setSignalLost(false);

  for (const drive of region.drives) {
    DevSettings.addMenuItem(`Drive: ${drive.name}`, () => {
      player.loadDrive(drive);
      player.play();
    });
  }
  DevSettings.addMenuItem('Car: pause or resume', () =>
    getState().isPlaying ? player.pause() : player.play()
  );
  DevSettings.addMenuItem('Car: faster', () =>
    player.setSpeed(getState().speedKmh + SPEED_STEP_KMH)
  );
  DevSettings.addMenuItem('Car: slower', () =>
    player.setSpeed(Math.max(0, getState().speedKmh - SPEED_STEP_KMH))
  );
  DevSettings.addMenuItem('Car: lose or regain GPS', () =>
    player.setSignalLost(!getState().isSignalLost)
  );
}
