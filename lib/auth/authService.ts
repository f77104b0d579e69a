/** The persisted sign-in. The account id is the Auth uid. */
export interface AuthService {
  /** Calls `listener` once the stored sign-in is restored, offline too, and after each change. Returns the unsubscriber. */
  subscribeToAccountId(listener: (accountId: string | null) => void): () => void;
  /** Rejects with an `AppError`. */
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}
