import { serializeCalls } from '@/shared/utils/serializeCalls';
import { waitForLatency } from '@/test/fakes/latency';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('calls during a run share one further run, which starts when the first has ended', async () => {
  const startTimes: number[] = [];
  const runOperation = serializeCalls(() => {
    startTimes.push(Date.now());
    return waitForLatency(100);
  });
  void runOperation();
  await jest.advanceTimersByTimeAsync(10);

  void runOperation();
  void runOperation();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0, 100]);
});

test('a rejected run does not prevent the next one', async () => {
  const operation = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));
  const runOperation = serializeCalls(operation);
  await Promise.allSettled([runOperation()]);

  await runOperation();

  expect(operation).toHaveBeenCalledTimes(2);
});
