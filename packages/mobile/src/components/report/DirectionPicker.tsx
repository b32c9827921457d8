// Chooses the direction of the affected traffic, in the form's `directionDeg` field.

import { useController } from 'react-hook-form';
import { formatDirection } from '../../helpers/format';
import { ChipGroup } from '../common/ChipGroup';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import {
  createPresetFields,
  directionFormSchema,
  type DirectionFields,
  type DirectionMode,
} from './directionForm';

const HEADING_OPTIONS = [
  { value: 'myWay', label: 'My way' },
  { value: 'opposite', label: 'Opposite' },
] as const;
const FIXED_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'exact', label: 'Exact' },
] as const;

/** Without `headingDeg`, "my way" and "opposite" are not offered. */
export function DirectionPicker({ headingDeg }: { headingDeg: number | null }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ directionDeg: DirectionFields }, 'directionDeg'>({
    name: 'directionDeg',
  });
  const parsed = directionFormSchema.safeParse(value);

  function selectMode(mode: DirectionMode) {
    const isPreset = mode === 'myWay' || mode === 'opposite';
    onChange(
      isPreset && headingDeg !== null
        ? createPresetFields(mode, headingDeg)
        : { ...value, mode }
    );
  }

  return (
    <Section
      title="Direction of traffic"
      footnote={parsed.success ? formatDirection(parsed.data) : undefined}
    >
      <ChipGroup
        label="Direction"
        options={
          headingDeg === null
            ? FIXED_OPTIONS
            : [...HEADING_OPTIONS, ...FIXED_OPTIONS]
        }
        selectedValue={value.mode}
        onSelect={selectMode}
      />
      {value.mode === 'exact' && (
        <TextField
          ref={ref}
          label="Degrees"
          placeholder="0 is north, 90 is east"
          inputMode="numeric"
          returnKeyType="done"
          value={value.degreesText}
          error={fieldState.error?.message}
          onChangeText={degreesText => onChange({ ...value, degreesText })}
        />
      )}
    </Section>
  );
}
