// The report form's fields, built from the rules that the server also applies.

import {
  isCameraType,
  latitudeSchema,
  limitSchema,
  longitudeSchema,
  noteSchema,
  REPORT_TYPES,
} from '@highbeam/shared';
import { z } from 'zod';
import type { ReportDraft } from '../../services/types';
import { createDirectionFields, directionFormSchema } from './directionForm';

export const reportFormSchema = z
  .object({
    type: z.enum(REPORT_TYPES),
    position: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    limitKmh: limitSchema.nullable(),
    directionDeg: directionFormSchema,
    note: noteSchema,
  })
  .transform(({ position, limitKmh, ...fields }): ReportDraft => ({
    ...fields,
    ...position,
    limitKmh: isCameraType(fields.type) ? limitKmh : null,
  }));

export type ReportFormValues = z.input<typeof reportFormSchema>;

export function createReportFormValues({
  type,
  lat,
  lng,
  limitKmh,
  directionDeg,
  note,
}: ReportDraft): ReportFormValues {
  return {
    type,
    position: { lat, lng },
    limitKmh,
    directionDeg: createDirectionFields(directionDeg),
    note: note ?? '',
  };
}
