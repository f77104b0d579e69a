import { requestCodeContract, verifyCodeContract } from '@/domain/api/auth';
import { AppError, getErrorCode, getUserMessage } from '@/domain/errors';
import type { AppServices } from '@/lib/services';

type SignInServices = Pick<AppServices, 'auth' | 'callFunction' | 'networkMonitor'>;

function assertOnline({ networkMonitor }: SignInServices): void {
  if (!networkMonitor.getState().isOnline) throw new AppError('offline', 'Sign-in requires a connection');
}

export async function requestSignInCode(services: SignInServices, email: string): Promise<void> {
  assertOnline(services);
  await services.callFunction(requestCodeContract, { email });
}

export async function signInWithCode(services: SignInServices, email: string, code: string): Promise<void> {
  assertOnline(services);
  const { customToken } = await services.callFunction(verifyCodeContract, { email, code });
  await services.auth.signInWithToken(customToken);
}

export function getSignInErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'offline' ? "Can't sign in offline." : getUserMessage(error);
}
