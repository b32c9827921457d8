import { createPresetFields, directionFormSchema } from '../directionForm';
import { createReportFormValues, reportFormSchema } from '../reportFormSchema';

const DRAFT = {
  type: 'fixed',
  lat: 52.1,
  lng: 5.1,
  limitKmh: 50,
  directionDeg: 0,
  note: 'By the bridge',
};

function parseDegrees(degreesText) {
  return directionFormSchema.safeParse({ mode: 'exact', degreesText });
}

test('an unedited form parses back to its draft', () => {
  expect(reportFormSchema.parse(createReportFormValues(DRAFT))).toEqual(DRAFT);
});

test('an event drops a limit that was chosen for a camera', () => {
  const values = { ...createReportFormValues(DRAFT), type: 'police' };
  expect(reportFormSchema.parse(values).limitKmh).toBeNull();
});

test.each(['90', ' 90 ', '090', '90°', '９０'])(
  'degrees typed as "%s" parse to 90',
  text => {
    expect(parseDegrees(text).data).toBe(90);
  }
);

test.each(['', '360', '-1', '90.5', 'north'])(
  'degrees typed as "%s" are rejected with the range',
  text => {
    expect(parseDegrees(text).error.issues[0].message).toContain('0 to 359');
  }
);

test.each([
  ['myWay', 359.7, 0],
  ['opposite', 270, 90],
])('%s at heading %d is direction %i', (mode, headingDeg, expectedDeg) => {
  expect(directionFormSchema.parse(createPresetFields(mode, headingDeg))).toBe(
    expectedDeg
  );
});
