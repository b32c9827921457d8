import { normalizeFix } from '../normalizeFix';

function buildPosition(overrides = {}) {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 52.1,
      longitude: 5.1,
      accuracy: 5,
      heading: 90,
      speed: 14,
      ...overrides,
    },
  };
}

describe('normalizeFix', () => {
  it('converts a complete position', () => {
    expect(normalizeFix(buildPosition())).toEqual({
      t: 1000,
      lat: 52.1,
      lng: 5.1,
      speedMps: 14,
      headingDeg: 90,
      accuracyM: 5,
    });
  });

  it('treats a negative speed and heading as unknown', () => {
    const fix = normalizeFix(buildPosition({ speed: -1, heading: -1 }));
    expect(fix).toMatchObject({ speedMps: null, headingDeg: null });
  });

  it('keeps a speed of zero and a heading of north', () => {
    const fix = normalizeFix(buildPosition({ speed: 0, heading: 0 }));
    expect(fix).toMatchObject({ speedMps: 0, headingDeg: 0 });
  });

  it('treats an accuracy of zero as unknown', () => {
    expect(normalizeFix(buildPosition({ accuracy: 0 }))).toMatchObject({
      accuracyM: null,
    });
  });

  it('drops a position with a negative accuracy', () => {
    expect(normalizeFix(buildPosition({ accuracy: -1 }))).toBeNull();
  });
});
