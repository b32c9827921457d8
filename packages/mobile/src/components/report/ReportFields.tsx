// The inputs of the report form.

import {
  countCharacters,
  isCameraType,
  MAX_NOTE_LENGTH,
  type LatLng,
  type ReportType,
} from '@highbeam/shared';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { CrosshairIcon } from '../common/icons';
import { Section } from '../common/Section';
import { createPinMarkers } from '../map/markers';
import { MiniMap } from '../map/MiniMap';
import { directionFormSchema } from './directionForm';
import { DirectionPicker } from './DirectionPicker';
import { LimitPicker } from './LimitPicker';
import { PositionPicker } from './PositionPicker';
import type { ReportFormValues } from './reportFormSchema';
import { TypeGrid } from './TypeGrid';

const MARK_DIRTY = { shouldDirty: true };

export interface ReportFieldsProps {
  types: readonly ReportType[];
  headingDeg: number | null;
}

function NoteField() {
  const note = useWatch<ReportFormValues, 'note'>({ name: 'note' });
  const characterCount = countCharacters(note?.trim() ?? '');
  return (
    <FormTextField
      multiline
      name="note"
      label="Note (optional)"
      placeholder="What should other drivers know?"
      hint={`${characterCount} / ${MAX_NOTE_LENGTH} · Links are removed`}
    />
  );
}

export function ReportFields({ types, headingDeg }: ReportFieldsProps) {
  const { clearErrors, control, setValue } = useFormContext<ReportFormValues>();
  const [type, position, limitKmh, direction] = useWatch({
    control,
    name: ['type', 'position', 'limitKmh', 'directionDeg'],
  });
  const [isMovingPin, setIsMovingPin] = useState(false);
  const directionDeg = directionFormSchema.safeParse(direction).data ?? null;

  function openPositionPicker() {
    Keyboard.dismiss();
    setIsMovingPin(true);
  }

  function confirmPosition(newPosition: LatLng) {
    setValue('position', newPosition, MARK_DIRTY);
    clearErrors('position');
    clearErrors('root');
    setIsMovingPin(false);
  }

  return (
    <>
      <Section title="What is there?">
        <TypeGrid
          types={types}
          selectedType={type}
          onSelect={newType => setValue('type', newType, MARK_DIRTY)}
        />
      </Section>
      {isCameraType(type) && (
        <Section title="Speed limit">
          <LimitPicker
            position={position}
            limitKmh={limitKmh}
            onChange={newLimit => setValue('limitKmh', newLimit, MARK_DIRTY)}
          />
        </Section>
      )}
      <DirectionPicker headingDeg={headingDeg} />
      <Section title="Position">
        <MiniMap
          center={position}
          markers={createPinMarkers({
            id: 'draft',
            type,
            directionDeg,
            ...position,
          })}
        />
        <Button
          icon={CrosshairIcon}
          label="Move the pin"
          variant="secondary"
          onPress={openPositionPicker}
        />
      </Section>
      <NoteField />
      {isMovingPin && (
        <PositionPicker
          type={type}
          initialPosition={position}
          onCancel={() => setIsMovingPin(false)}
          onConfirm={confirmPosition}
        />
      )}
    </>
  );
}
