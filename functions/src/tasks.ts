import { getFunctions } from 'firebase-admin/functions';

/** The longest run that the platform allows a task function. */
export const MAX_TASK_SECONDS = 1800;

/** Queues one run of the task function `functionName`. Without the deadline, it is dispatched again after 10 minutes. */
export async function enqueueTask(functionName: string, payload: Record<string, string>): Promise<void> {
  await getFunctions().taskQueue(functionName).enqueue(payload, { dispatchDeadlineSeconds: MAX_TASK_SECONDS });
}
