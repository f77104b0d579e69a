import { act, fireEvent, screen } from '@testing-library/react-native';

import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { createMemoryDevice } from '@/dev/testing/memory/memoryDevice';
import { renderApp, renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { requestCodeContract, RESEND_DELAY_SECONDS, verifyCodeContract } from '@/domain/api/auth';
import { AppError } from '@/domain/errors';

afterEach(() => jest.restoreAllMocks());

async function renderSignIn() {
  const cloud = new MemoryCloud();
  cloud.handleFunction(requestCodeContract, () => ({}));
  cloud.handleFunction(verifyCodeContract, () => ({
    customToken: cloud.accountId,
    accountId: cloud.accountId,
    isNewAccount: true,
  }));
  const services = createTestServices(createMemoryDevice(cloud), { isSignedIn: false });
  await renderApp(services);
  return services;
}

function submitEmail(email = 'anna@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitCode(text = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), text);
}

function failFunction(cloud, contract, errorCode) {
  cloud.handleFunction(contract, () => {
    throw new AppError(errorCode, 'Arranged failure');
  });
}

test('a first sign-in asks for a skater name and then opens the empty Log', async () => {
  await renderSignIn();

  submitEmail();
  await submitCode();
  fireEvent.changeText(await screen.findByLabelText('Skater name'), '  Anna ');
  fireEvent.press(screen.getByRole('button', { name: 'Start the log' }));

  expect(await screen.findByRole('button', { name: 'Skater: Anna' })).toBeOnTheScreen();
  expect(screen.getByText('No sessions yet. Record your first one.')).toBeOnTheScreen();
});

test('sends the address trimmed and in lower case', async () => {
  const { cloud } = await renderSignIn();

  submitEmail(' Anna@Example.com ');
  await screen.findByLabelText('Sign-in code');

  expect(cloud.calls).toEqual([{ name: 'requestCode', request: { email: 'anna@example.com' } }]);
});

test.each([' 123456\n', '123 456', '123-456', '１２３４５６'])('accepts the code pasted as %j', async (pastedText) => {
  const { cloud } = await renderSignIn();
  submitEmail();

  await submitCode(pastedText);
  await screen.findByLabelText('Skater name');

  expect(cloud.calls).toContainEqual({ name: 'verifyCode', request: { email: 'anna@example.com', code: '123456' } });
});

test('empties the field after a wrong code', async () => {
  const { cloud } = await renderSignIn();
  failFunction(cloud, verifyCodeContract, 'wrongCode');
  submitEmail();

  await submitCode();
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('refuses a malformed address', async () => {
  await renderSignIn();

  submitEmail('anna@');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('explains that sign-in needs a connection', async () => {
  const { networkMonitor } = await renderSignIn();
  act(() => networkMonitor.setState({ isOnline: false }));

  submitEmail();

  expect(await screen.findByText("Can't sign in offline.")).toBeOnTheScreen();
});

test('reports a mail failure', async () => {
  const { cloud } = await renderSignIn();
  failFunction(cloud, requestCodeContract, 'mailFailed');

  submitEmail();

  expect(await screen.findByText(/couldn't send the e-mail/)).toBeOnTheScreen();
});

test.each([
  ['wrongCode', /code isn't right/],
  ['expiredCode', /code has expired/],
  ['tooManyCodeAttempts', /Too many wrong tries/],
])('shows the message for %s', async (errorCode, expectedMessage) => {
  const { cloud } = await renderSignIn();
  failFunction(cloud, verifyCodeContract, errorCode);

  submitEmail();
  await submitCode();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('offers a new code only after the countdown', async () => {
  await renderSignIn();
  submitEmail();
  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  const readClock = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + RESEND_DELAY_SECONDS * 1000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a stored sign-in opens the Log offline', async () => {
  await renderScreen({ name: 'Log' }, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Skater: Anna' })).toBeOnTheScreen();
});

test('does not ask for a skater name before the log has been downloaded', async () => {
  const services = createTestServices(createMemoryDevice(new MemoryCloud()));
  services.networkMonitor.setState({ isOnline: false });

  await renderApp(services);

  expect(await screen.findByText("Your log isn't on this phone yet")).toBeOnTheScreen();
});
