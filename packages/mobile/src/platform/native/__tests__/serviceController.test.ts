import { createTestClock } from '../../../../test/testClock';
import { createServiceController } from '../serviceController';

const STATUS = { title: '50 km/h', body: 'No cameras nearby' };

function createFixture() {
  const clock = createTestClock();
  const service = {
    startService: jest.fn(),
    displayStatus: jest.fn(),
    stopService: jest.fn(),
  };
  return { clock, service, task: createServiceController(service, clock) };
}

describe('createServiceController', () => {
  it('displays only the latest of rapid updates', async () => {
    const { clock, service, task } = createFixture();
    await task.startTask(STATUS);
    await task.updateStatus({ ...STATUS, title: '51 km/h' });
    await task.updateStatus({ ...STATUS, title: '52 km/h' });
    await clock.advanceTime(60_000);
    expect(service.displayStatus.mock.calls).toEqual([
      [{ ...STATUS, title: '52 km/h' }],
    ]);
  });

  it('drops a pending update on stop, so that it cannot restart the service', async () => {
    const { clock, service, task } = createFixture();
    await task.startTask(STATUS);
    await task.updateStatus({ ...STATUS, title: '51 km/h' });
    await task.stopTask();
    await clock.advanceTime(60_000);
    expect(service.displayStatus).not.toHaveBeenCalled();
  });

  it('stops only after a slow start has finished', async () => {
    const { clock, service, task } = createFixture();
    service.startService.mockReturnValue(
      new Promise(resolve => clock.setTimeout(resolve, 500))
    );
    void task.startTask(STATUS);
    void task.stopTask();
    await clock.advanceTime(499);
    expect(service.stopService).not.toHaveBeenCalled();
    await clock.advanceTime(1);
    expect(service.stopService).toHaveBeenCalledTimes(1);
  });

  it('releases the service and its timer when the start is refused', async () => {
    const { clock, service, task } = createFixture();
    service.startService.mockRejectedValue(new Error('start not allowed'));
    await expect(task.startTask(STATUS)).rejects.toThrow('start not allowed');
    expect(service.stopService).toHaveBeenCalledTimes(1);
    expect(clock.getTimerCount()).toBe(0);
  });
});
