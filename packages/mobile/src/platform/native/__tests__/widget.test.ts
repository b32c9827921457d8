import { createWidget } from '../widget';

const CLEAR_ROAD = {
  status: 'green',
  speedText: '50',
  unitText: 'km/h',
  headline: 'No cameras nearby',
  distanceText: null,
  limitText: null,
  updatedAtMs: 0,
};

function createFixture(os) {
  const savedSnapshots = [];
  const nativeModule = {
    saveWidgetSnapshot: json => savedSnapshots.push(JSON.parse(json)),
    clearWidgetSnapshot: jest.fn(),
    reloadWidgets: jest.fn(),
  };
  return {
    savedSnapshots,
    nativeModule,
    widget: createWidget(os, nativeModule),
  };
}

function publishEverySecond(widget, durationS, getChanges) {
  for (let second = 0; second < durationS; second += 1) {
    widget.publishSnapshot({
      ...CLEAR_ROAD,
      ...getChanges(second),
      updatedAtMs: second * 1000,
    });
  }
}

describe('createWidget', () => {
  it.each([
    ['android', 30],
    ['ios', 12],
  ])('throttles speed changes on %s to %i a minute', (os, expectedCount) => {
    const { savedSnapshots, widget } = createFixture(os);
    publishEverySecond(widget, 60, second => ({ speedText: String(second) }));
    expect(savedSnapshots).toHaveLength(expectedCount);
  });

  it('saves a change of status immediately', () => {
    const { savedSnapshots, widget } = createFixture('ios');
    widget.publishSnapshot(CLEAR_ROAD);
    widget.publishSnapshot({ ...CLEAR_ROAD, status: 'red', updatedAtMs: 1 });
    expect(savedSnapshots.map(({ status }) => status)).toEqual([
      'green',
      'red',
    ]);
  });

  it('renews unchanged values before they become stale', () => {
    const { savedSnapshots, widget } = createFixture('ios');
    publishEverySecond(widget, 60, () => ({}));
    expect(savedSnapshots[1].updatedAtMs).toBeLessThan(
      savedSnapshots[0].staleAtMs
    );
  });

  it('keeps saving after the clock is set back', () => {
    const { savedSnapshots, widget } = createFixture('android');
    widget.publishSnapshot({ ...CLEAR_ROAD, updatedAtMs: 3_600_000 });
    widget.publishSnapshot(CLEAR_ROAD);
    expect(savedSnapshots).toHaveLength(2);
  });

  it('redraws the Android widget after every save', () => {
    const { savedSnapshots, nativeModule, widget } = createFixture('android');
    publishEverySecond(widget, 60, second => ({ speedText: String(second) }));
    expect(nativeModule.reloadWidgets).toHaveBeenCalledTimes(
      savedSnapshots.length
    );
  });

  it('stays under the 40 daily WidgetKit reloads on a three-hour drive', () => {
    const { nativeModule, widget } = createFixture('ios');
    publishEverySecond(widget, 3 * 3600, second => ({
      distanceText: `${second} m`,
    }));
    expect(nativeModule.reloadWidgets).toHaveBeenCalledTimes(36);
  });

  it('clears the snapshot when drive mode ends', () => {
    const { nativeModule, widget } = createFixture('ios');
    widget.publishSnapshot(CLEAR_ROAD);
    widget.publishSnapshot(null);
    expect(nativeModule.clearWidgetSnapshot).toHaveBeenCalledTimes(1);
  });

  it('does not throttle the first snapshot of the next drive', () => {
    const { savedSnapshots, widget } = createFixture('ios');
    widget.publishSnapshot(CLEAR_ROAD);
    widget.publishSnapshot(null);
    widget.publishSnapshot(CLEAR_ROAD);
    expect(savedSnapshots).toHaveLength(2);
  });
});
