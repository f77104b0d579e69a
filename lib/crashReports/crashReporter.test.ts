import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { createMemoryDevice } from '@/dev/testing/memory/memoryDevice';
import { reportCrashContract } from '@/domain/api/crashReports';
import { AppError } from '@/domain/errors';

import { createCrashReporter, MAX_QUEUED_REPORT_COUNT } from './crashReporter';

const ENVIRONMENT = { platform: 'ios', osVersion: '26.1', appVersion: '1.0.0' };

function setUpReporter() {
  const cloud = new MemoryCloud();
  cloud.handleFunction(reportCrashContract, () => ({}));
  const device = createMemoryDevice(cloud);
  return { cloud, device, reporter: createCrashReporter(device, ENVIRONMENT) };
}

test('sends a report that was queued offline after a restart, once', async () => {
  const { cloud, device, reporter } = setUpReporter();
  device.networkMonitor.setState({ isOnline: false });
  await reporter.queueReport(new TypeError('value is undefined'), true);
  await reporter.sendQueuedReports();

  device.networkMonitor.setState({ isOnline: true });
  const restartedReporter = createCrashReporter(device, ENVIRONMENT);
  await restartedReporter.sendQueuedReports();
  await restartedReporter.sendQueuedReports();

  expect(cloud.calls).toMatchObject([{ request: { errorName: 'TypeError', isFatal: true, ...ENVIRONMENT } }]);
});

test.each([
  ['an error', new Error('No skater Anna for anna@example.com at https://storage.example/a?signature=secret')],
  ['a thrown string', 'Anna anna@example.com secret'],
])('leaves the text of %s out of the report', async (description, thrownValue) => {
  const { cloud, reporter } = setUpReporter();

  await reporter.queueReport(thrownValue, false);
  await reporter.sendQueuedReports();

  expect(cloud.calls).toHaveLength(1);
  expect(JSON.stringify(cloud.calls)).not.toMatch(/anna|secret/i);
});

test('limits the number of queued reports', async () => {
  const { cloud, reporter } = setUpReporter();

  for (let index = 0; index <= MAX_QUEUED_REPORT_COUNT; index++) await reporter.queueReport(new Error(), false);
  await reporter.sendQueuedReports();

  expect(cloud.calls).toHaveLength(MAX_QUEUED_REPORT_COUNT);
});

test.each([
  ['timeout', 1],
  ['rateLimited', 0],
] as const)('after the error %s, %d reports stay queued', async (errorCode, expectedCount) => {
  const { cloud, device, reporter } = setUpReporter();
  cloud.handleFunction(reportCrashContract, () => Promise.reject(new AppError(errorCode, 'Arranged failure')));

  await reporter.queueReport(new Error(), false);
  await reporter.sendQueuedReports();

  expect(await device.keyValueStorage.getAllKeys()).toHaveLength(expectedCount);
});
