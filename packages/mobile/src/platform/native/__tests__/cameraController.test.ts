import { flushPromises } from '../../../../test/testClock';
import { createCameraController } from '../map/cameraController';

function createFixture() {
  const map = {
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
    fitToCoordinates: jest.fn(),
    getCamera: async () => ({
      center: { latitude: 52, longitude: 5 },
      zoom: 15,
      heading: 90,
    }),
    getMapBoundaries: async () => ({
      northEast: { latitude: 53, longitude: 6 },
      southWest: { latitude: 51, longitude: 4 },
    }),
  };
  const onViewportChange = jest.fn();
  return {
    map,
    onViewportChange,
    controller: createCameraController(onViewportChange),
  };
}

describe('createCameraController', () => {
  it('defers commands until the map is attached', () => {
    const { map, controller } = createFixture();
    controller.moveCamera({ zoom: 12 }, 300);
    controller.attachMap(map);
    expect(map.animateCamera).toHaveBeenCalledWith(
      { zoom: 12 },
      { duration: 300 }
    );
  });

  it('repeats the latest command on a recreated map', () => {
    const { map, controller } = createFixture();
    controller.attachMap(map);
    controller.moveCamera({ zoom: 5 }, 0);
    controller.moveCamera({ zoom: 7 }, 0);
    map.setCamera.mockClear();
    controller.attachMap(map);
    expect(map.setCamera.mock.calls).toEqual([[{ zoom: 7 }]]);
  });

  it('repeats no command that a gesture has superseded', () => {
    const { map, controller } = createFixture();
    controller.attachMap(map);
    controller.moveCamera({ zoom: 7 }, 0);
    controller.handleGesture();
    map.setCamera.mockClear();
    controller.attachMap(map);
    expect(map.setCamera).not.toHaveBeenCalled();
  });

  it('reports the viewport once the map is attached', async () => {
    const { map, onViewportChange, controller } = createFixture();
    controller.attachMap(map);
    await flushPromises();
    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 52, lng: 5 },
      zoom: 15,
      headingDeg: 90,
      bounds: { north: 53, east: 6, south: 51, west: 4 },
    });
  });

  it('moves without animation when the duration is zero', () => {
    const { map, controller } = createFixture();
    controller.attachMap(map);
    controller.moveCamera({ headingDeg: 45 }, 0);
    expect(map.setCamera).toHaveBeenCalledWith({ heading: 45 });
  });

  it('reports the viewport while animations overlap', async () => {
    const { map, onViewportChange, controller } = createFixture();
    controller.attachMap(map);
    controller.moveCamera({ headingDeg: 10 }, 1000);
    controller.moveCamera({ headingDeg: 20 }, 1000);
    await flushPromises();
    expect(onViewportChange).toHaveBeenCalledTimes(2);
  });

  it('ignores a request to fit no points', () => {
    const { map, controller } = createFixture();
    controller.attachMap(map);
    controller.fitPoints([], 20);
    expect(map.fitToCoordinates).not.toHaveBeenCalled();
  });
});
