import { ServiceGroup } from './serviceGroup';

afterEach(() => jest.restoreAllMocks());

test('stops each service once, in reverse order', async () => {
  const stoppedNames: string[] = [];
  const services = new ServiceGroup();
  for (const name of ['first', 'second']) services.add({ stop: async () => void stoppedNames.push(name) });

  await Promise.all([services.stop(), services.stop()]);

  expect(stoppedNames).toEqual(['second', 'first']);
});

test('stops the other services when one fails to stop', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const stop = jest.fn().mockResolvedValue(undefined);
  const services = new ServiceGroup();
  services.add({ stop });
  services.add({ stop: () => Promise.reject(new Error('The service did not stop')) });

  await services.stop();

  expect(stop).toHaveBeenCalled();
});
