import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Queryable } from '../db/database';
import { RateLimitError } from '../http/api-error';
import { hashSecret } from './secrets';

export interface ThrottleRule {
  action: string;
  maxAttempts: number;
  windowMs: number;
}

export const SIGN_IN_THROTTLE: ThrottleRule = {
  action: 'sign-in',
  maxAttempts: 10,
  windowMs: 15 * millisecondsInMinute,
};

// Hashed because an unknown identifier can be a password typed into the wrong field.
function hashCounterKey(rule: ThrottleRule, accountKey: string): string {
  return hashSecret(`${rule.action}:${accountKey}`);
}

/**
 * Counts one attempt and throws `RateLimitError` once the rule's limit is exceeded. Call it before
 * the guarded work and outside its transaction, so that concurrent and failed attempts all count.
 */
export async function consumeAttempt(
  database: Queryable,
  rule: ThrottleRule,
  accountKey: string,
  now: Date,
): Promise<void> {
  const isExpired = sql`attempt_counters.expires_at <= ${now.toISOString()}`;
  const { attemptCount, expiresAt } = await database
    .insertInto('attemptCounters')
    .values({
      keyHash: hashCounterKey(rule, accountKey),
      attemptCount: 1,
      expiresAt: new Date(now.getTime() + rule.windowMs).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else attempt_counters.attempt_count + 1 end`,
        expiresAt: sql`
          case when ${isExpired} then excluded.expires_at else attempt_counters.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > rule.maxAttempts) {
    throw new RateLimitError(Date.parse(expiresAt) - now.getTime());
  }
}

export async function resetAttempts(
  database: Queryable,
  rule: ThrottleRule,
  accountKey: string,
): Promise<void> {
  await database
    .deleteFrom('attemptCounters')
    .where('keyHash', '=', hashCounterKey(rule, accountKey))
    .execute();
}
