import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedRequestOf } from '@/domain/api/callables';
import type { createProgramContract } from '@/domain/api/programs';
import { AppError } from '@/domain/errors';
import { isProgramLimitReached, type Program } from '@/domain/records/programs';
import {
  findRecord,
  requireAccount,
  requireNoTombstone,
  requireRecord,
  runTransaction,
  withUpdatedAt,
} from '@/functions/src/database/records';
import { getAccountCollection, getAccountReference, getRecordReference } from '@/functions/src/database/references';

/** Leaves out the programs of a deleted skater, which the deletion trigger may not have reached yet. */
async function countPrograms(accountId: string, transaction: Transaction): Promise<number> {
  const programs = await transaction.get(getAccountCollection(accountId, 'programs').select('skaterId'));
  const skaters = await transaction.get(getAccountCollection(accountId, 'skaterProfiles').select());
  return programs.docs.filter((program) => skaters.docs.some(({ id }) => id === program.get('skaterId'))).length;
}

export function createProgram(
  accountId: string,
  request: ParsedRequestOf<typeof createProgramContract>,
): Promise<Program> {
  return runTransaction(async (transaction) => {
    const { plan } = await requireAccount(accountId, transaction);
    const existingProgram = await findRecord(accountId, 'programs', request.id, transaction);
    if (existingProgram) return existingProgram;

    await requireNoTombstone(accountId, request.id, transaction);
    await requireRecord(accountId, 'skaterProfiles', request.skaterId, transaction);
    const { kind } = await requireRecord(accountId, 'media', request.referenceMediaId, transaction);
    if (kind !== 'video') {
      throw new AppError('invalidRequest', `referenceMediaId must name a video, received a ${kind}`);
    }

    const programCount = await countPrograms(accountId, transaction);
    if (isProgramLimitReached(plan, programCount)) {
      throw new AppError('programLimitReached', `plan ${plan} allows no more than ${programCount} programs`);
    }

    const program: Program = { ...request, createdAt: new Date().toISOString(), category: null, programStartMs: 0 };
    transaction.create(getRecordReference(accountId, 'programs', program.id), withUpdatedAt(program));
    // Writing the Account makes concurrent requests conflict, so that each one counts the others' programs.
    transaction.update(getAccountReference(accountId), withUpdatedAt({}));
    return program;
  });
}
