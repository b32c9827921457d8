// A moderator's correction of a camera's limit and direction.

import { limitSchema, type Camera } from '@highbeam/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../helpers/pickChangedFields';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { createDirectionFields, directionFormSchema } from './directionForm';
import { DirectionPicker } from './DirectionPicker';
import { LimitPicker } from './LimitPicker';

const correctionSchema = z.object({
  limitKmh: limitSchema.nullable(),
  directionDeg: directionFormSchema,
});

interface CorrectionFormProps {
  camera: Camera;
  isSaving: boolean;
  isDisabled: boolean;
  /** Receives only the edited fields, since the others may be out of date. */
  onSave: (changes: Partial<z.output<typeof correctionSchema>>) => void;
}

export function CorrectionForm({
  camera,
  isSaving,
  isDisabled,
  onSave,
}: CorrectionFormProps) {
  const form = useForm({
    defaultValues: {
      limitKmh: camera.limitKmh,
      directionDeg: createDirectionFields(camera.directionDeg),
    },
    resolver: zodResolver(correctionSchema),
  });
  return (
    <FormProvider {...form}>
      <Section title="Correct the limit">
        <Controller
          control={form.control}
          name="limitKmh"
          render={({ field }) => (
            <LimitPicker
              position={camera}
              limitKmh={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <DirectionPicker headingDeg={null} />
      <Button
        label="Save correction"
        variant="secondary"
        isLoading={isSaving}
        isDisabled={!form.formState.isDirty || isDisabled}
        onPress={form.handleSubmit(correction =>
          onSave(pickChangedFields(camera, correction))
        )}
      />
    </FormProvider>
  );
}
