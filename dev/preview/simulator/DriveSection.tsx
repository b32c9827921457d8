// Chooses what the car drives, and plays it.

import { useMutation } from '@tanstack/react-query';
import type { ChangeEvent } from 'react';
import { useStore } from 'zustand';
import { parseRecording } from '../../replay/parseRecording';
import { Icon } from '../controls/Icon';
import { usePhone } from '../controls/PhoneContext';
import { startDriveRoute } from './driveActions';
import { Section } from './Section';

export function DriveSection() {
  const runningPhone = usePhone();
  const { phone, runtime } = runningPhone;
  const { player, region } = phone;
  const { drive, isPlaying, progress } = useStore(player.store);
  const isDriveModeOn = useStore(runtime.drive.store, state => state.isActive);
  const { activeRoute } = useStore(runtime.services.routes.store);
  const {
    mutate: runAction,
    error,
    reset: clearError,
  } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });
  const driveId = drive && 'id' in drive ? drive.id : null;
  const regionDrive = region.drives.find(({ id }) => id === driveId);

  function selectDrive(event: ChangeEvent<HTMLSelectElement>) {
    clearError();
    // The app would otherwise reroute to the previous drive's destination.
    if (regionDrive?.destination) runtime.services.routes.setActiveRoute(null);
    player.loadDrive(
      region.drives.find(({ id }) => id === event.target.value)!
    );
  }

  async function playDrive() {
    const isStartingOver = progress === 0 || progress === 1;
    player.play();
    if (regionDrive && isStartingOver) {
      await startDriveRoute(runningPhone, regionDrive);
    }
  }

  async function playActiveRoute() {
    await phone.loadActiveRoute();
    player.play();
  }

  function loadRecording({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) return;
    // Lets the same file be chosen again.
    target.value = '';
    runAction(async () =>
      player.loadDrive({
        name: file.name,
        fixes: parseRecording(await file.text()),
      })
    );
  }

  return (
    <Section title="Drive" error={error}>
      <div className="field">
        <select
          className="input"
          aria-label="Drive"
          value={regionDrive?.id ?? ''}
          onChange={selectDrive}
        >
          {!regionDrive && (
            <option value="">{drive?.name ?? 'Choose a drive'}</option>
          )}
          {region.drives.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        {regionDrive && <p className="secondary">{regionDrive.description}</p>}
      </div>
      <div className="field-row">
        <button
          className="button primary play-button"
          disabled={!drive}
          onClick={() => (isPlaying ? player.pause() : runAction(playDrive))}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} />
          {isPlaying ? 'Pause' : 'Play'}
        </button>
        <input
          type="range"
          aria-label="Progress"
          max={1}
          step={0.001}
          value={progress}
          disabled={!drive}
          onChange={event => player.seekTo(event.target.valueAsNumber)}
        />
      </div>
      {isPlaying && !isDriveModeOn && (
        <p className="notice">Start drive mode in the app to hear alerts.</p>
      )}
      {progress === 1 && isDriveModeOn && (
        <p className="secondary">
          A camera that has just alerted stays silent for five minutes.
        </p>
      )}
      <div className="button-row">
        <button
          className="button"
          disabled={!activeRoute}
          title={activeRoute ? undefined : 'Start a route in the app first'}
          onClick={() => runAction(playActiveRoute)}
        >
          <Icon name="route" />
          Drive the route
        </button>
        <label className="button">
          <Icon name="upload" />
          Load a GPX
          <input type="file" accept=".gpx,.json" onChange={loadRecording} />
        </label>
      </div>
    </Section>
  );
}
