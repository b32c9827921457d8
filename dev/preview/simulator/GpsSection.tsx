// The car's speed and the quality of its GPS signal.

import { useStore } from 'zustand';
import { isRecordedDrive } from '../../simulation/tracks';
import { usePhone } from '../controls/PhoneContext';
import { Switch } from '../controls/Switch';
import { Section } from './Section';

interface SliderProps {
  label: string;
  unit: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

function Slider({ label, unit, value, max, onChange }: SliderProps) {
  return (
    <div className="field">
      <span className="field-row">
        {label}
        <strong className="slider-value">
          {value} {unit}
        </strong>
      </span>
      <input
        type="range"
        aria-label={label}
        min={1}
        max={max}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </div>
  );
}

export function GpsSection() {
  const { player } = usePhone().phone;
  const { drive, speedKmh, accuracyM, isSignalLost, isInTunnel } = useStore(
    player.store
  );

  return (
    <Section
      title="Speed and GPS"
      accessory={
        isInTunnel && <span className="secondary">In a tunnel, no signal</span>
      }
    >
      {isRecordedDrive(drive) ? (
        <p className="secondary">
          A recording keeps its own speed and accuracy.
        </p>
      ) : (
        <>
          <Slider
            label="Speed"
            unit="km/h"
            value={speedKmh}
            max={180}
            onChange={player.setSpeed}
          />
          <Slider
            label="Accuracy"
            unit="m"
            value={accuracyM}
            max={150}
            onChange={player.setAccuracy}
          />
        </>
      )}
      <Switch
        label="GPS signal"
        isOn={!isSignalLost}
        onChange={isOn => player.setSignalLost(!isOn)}
      />
    </Section>
  );
}
