import { randomUUID } from 'node:crypto';

import { AI_TIMEOUT_MS, type ErrorResponse } from '../../../contract/ai';
import type { Clock } from '../clock';
import { type Database, type Queryable, runTransaction } from '../database';
import type { QuotaLedger, Reservation, ReservationRequest } from './quotaLedger';
import {
  type Attempt,
  findRefusal,
  findRetryChargeId,
  getConfirmedChargeIds,
  getQuota,
  type Quota,
} from './quotaRules';
import { chargeUnpaidCall, refundUnpaidCall } from './unpaidBudget';

/** A reservation left by a killed server expires when the app has stopped waiting for it. */
const LEASE_MS = AI_TIMEOUT_MS;
const LOCK_NAMESPACES = { install: 1, subscription: 2 };
const BUDGET_REFUSAL: ErrorResponse = {
  code: 'budget_exhausted',
  message: 'The daily budget for unpaid generations is used up.',
};

interface AttemptContext extends ReservationRequest {
  quota: Quota;
  time: number;
}

/** Every transaction locks the installId before the subscription, so none can deadlock. */
const lockQuota = async (
  client: Queryable,
  { installId, subscription }: AttemptContext,
): Promise<void> => {
  // The cast to uuid gives every spelling of an installId the same lock.
  await client.query('SELECT pg_advisory_xact_lock($1, hashtext($2::uuid::text))', [
    LOCK_NAMESPACES.install,
    installId,
  ]);
  if (subscription) {
    await client.query('SELECT pg_advisory_xact_lock($1, hashtext($2))', [
      LOCK_NAMESPACES.subscription,
      subscription.id,
    ]);
  }
};

/** Returns the unexpired attempts of this tier and period for the installId or the subscription. */
const selectAttempts = async (
  client: Queryable,
  { installId, subscription, requestId, quota, time }: AttemptContext,
): Promise<Attempt[]> => {
  const { rows } = await client.query<Attempt>(
    `SELECT charge_id AS "chargeId", is_confirmed AS "isConfirmed",
       install_id = $1 AS "isSameInstall",
       (subscription_id = $2) IS TRUE AS "isSameSubscription",
       (install_id = $1 AND request_id = $3) IS TRUE AS "isSameRequest"
     FROM generation_attempts
     WHERE (install_id = $1 OR subscription_id = $2) AND (subscription_id IS NULL) = ($2 IS NULL)
       AND period_start = $4 AND expires_at > $5`,
    [installId, subscription?.id, requestId, quota.periodStart, new Date(time)],
  );
  return rows;
};

/** Returns the id of the new attempt. */
const insertAttempt = async (
  client: Queryable,
  { installId, subscription, requestId, quota, time }: AttemptContext,
  chargeId: string,
): Promise<string> => {
  const attemptId = randomUUID();
  const expiresAt = new Date(time + LEASE_MS);
  await client.query(
    `INSERT INTO generation_attempts
       (id, charge_id, request_id, install_id, subscription_id, period_start, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [attemptId, chargeId, requestId, installId, subscription?.id, quota.periodStart, expiresAt],
  );
  return attemptId;
};

export const purgeAttempts = async (client: Queryable, time: number): Promise<void> => {
  await client.query('DELETE FROM generation_attempts WHERE expires_at <= $1', [new Date(time)]);
};

/** Returns a ledger that is exact across replicas and holds no connection during a model call. */
export const createPostgresLedger = (
  database: Database,
  clock: Clock,
  unpaidDailyBudget: number,
): QuotaLedger => {
  const createContext = (request: ReservationRequest): AttemptContext => {
    const time = clock.getTime();
    return { ...request, time, quota: getQuota(request.subscription ? 'pro' : 'free', time) };
  };

  const createReservation = (attemptId: string, context: AttemptContext): Reservation => ({
    confirm: async () => {
      const { rowCount } = await database.query(
        `UPDATE generation_attempts SET is_confirmed = true, expires_at = $2
         WHERE id = $1 AND expires_at > $3`,
        [attemptId, context.quota.resetsAt, new Date(clock.getTime())],
      );
      if (rowCount === 0) {
        throw new Error('The reservation expired before it was confirmed.');
      }
    },
    cancel: async ({ wasBilled }) => {
      await database.query('DELETE FROM generation_attempts WHERE id = $1', [attemptId]);
      if (!wasBilled && !context.subscription?.isPaid) {
        await refundUnpaidCall(database, context.time);
      }
    },
  });

  return {
    reserveGeneration: request =>
      runTransaction(database, async client => {
        // Unpaid requests queue on the budget row, so this commit does not wait for the disk. A
        // reservation lost in a database crash fails `confirm`, whose own commit is durable.
        await client.query('SET LOCAL synchronous_commit = off');
        const context = createContext(request);
        await lockQuota(client, context);
        const attempts = await selectAttempts(client, context);
        const chargeId = findRetryChargeId(attempts) ?? randomUUID();
        const refusal = findRefusal(context.quota, attempts, chargeId);
        if (refusal) {
          return { refusal };
        }
        const isWithinBudget =
          request.subscription?.isPaid ||
          (await chargeUnpaidCall(client, context.time, unpaidDailyBudget));
        if (!isWithinBudget) {
          return { refusal: BUDGET_REFUSAL };
        }
        const attemptId = await insertAttempt(client, context, chargeId);
        return { reservation: createReservation(attemptId, context) };
      }),

    getFreeQuota: async installId => {
      const context = createContext({ installId, requestId: undefined, subscription: null });
      const chargedCount = getConfirmedChargeIds(await selectAttempts(database, context)).size;
      const { limit, resetsAt } = context.quota;
      return { remaining: Math.max(0, limit - chargedCount), resetsAt };
    },
  };
};
