import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { getAccountStatusContract } from '@/domain/api/account';

import { createCallFunction } from './callFunction';

const app = initializeApp({ projectId: 'demo-rinkreel' });

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(app));

/** The SDK runs unchanged, and `fetch` is replaced, so no request leaves the process. */
function callWithFetch(fetchStub: () => Promise<Response>) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchStub);
  return createCallFunction(getFunctions(app))(getAccountStatusContract, { accountId: 'account-1' });
}

test('resolves to the validated response', async () => {
  const response = callWithFetch(async () => Response.json({ result: { isDeleted: true } }));

  await expect(response).resolves.toEqual({ isDeleted: true });
});

test("rejects with the code and the message in the server's details", async () => {
  const details = { code: 'limitExceeded', userMessage: 'Use a shorter clip.' };
  const error = { status: 'FAILED_PRECONDITION', message: 'durationMs is too large', details };

  await expect(callWithFetch(async () => Response.json({ error }, { status: 400 }))).rejects.toMatchObject(details);
});

test('reports a request without a response as offline', async () => {
  const response = callWithFetch(() => Promise.reject(new TypeError('Network request failed')));

  await expect(response).rejects.toMatchObject({ code: 'offline' });
});

test('reports a server failure as internal', async () => {
  const response = callWithFetch(async () => new Response('', { status: 500 }));

  await expect(response).rejects.toMatchObject({ code: 'internal' });
});
