import { mapAndroidResults, mapIosResults } from '../permissionStatus';

function getAndroidGrants(overrides, blockedKinds = []) {
  const results = {
    fineLocation: 'denied',
    coarseLocation: 'denied',
    backgroundLocation: 'denied',
    notifications: 'denied',
    ...overrides,
  };
  return mapAndroidResults(results, new Set(blockedKinds));
}

describe('mapAndroidResults', () => {
  it('reports coarse location alone as granted but approximate', () => {
    expect(getAndroidGrants({ coarseLocation: 'granted' })).toMatchObject({
      location: 'granted',
      isLocationPrecise: false,
    });
  });

  it('does not report denied location as approximate', () => {
    expect(getAndroidGrants({})).toMatchObject({
      location: 'denied',
      isLocationPrecise: true,
    });
  });

  it('includes background access in the location permission before Android 10', () => {
    const grants = getAndroidGrants({
      fineLocation: 'granted',
      backgroundLocation: 'unavailable',
    });
    expect(grants.backgroundLocation).toBe('granted');
  });

  it('denies background access without the location permission', () => {
    expect(
      getAndroidGrants({ backgroundLocation: 'unavailable' }).backgroundLocation
    ).toBe('denied');
  });

  it('reports a permission as blocked after a blocked request', () => {
    expect(getAndroidGrants({}, ['notifications']).notifications).toBe(
      'blocked'
    );
  });

  it('reports a blocked permission as granted once the system settings grant it', () => {
    const grants = getAndroidGrants({ notifications: 'granted' }, [
      'notifications',
    ]);
    expect(grants.notifications).toBe('granted');
  });
});

describe('mapIosResults', () => {
  const results = {
    location: 'granted',
    backgroundLocation: 'denied',
    notifications: 'granted',
    isAccuracyReduced: false,
  };

  it('reports reduced accuracy as approximate', () => {
    expect(
      mapIosResults({ ...results, isAccuracyReduced: true }).isLocationPrecise
    ).toBe(false);
  });

  it('reports an unavailable permission as blocked', () => {
    expect(
      mapIosResults({ ...results, location: 'unavailable' }).location
    ).toBe('blocked');
  });
});
