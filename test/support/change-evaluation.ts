import {
  applyChange,
  mergeRecords,
  type Change,
  type ChangeEvaluation,
  type CurrentRecords,
} from '@shanko/domain';

/** Evaluates a change of `provider-1` that, by default, arrives the moment it is made. */
export function evaluateChange(
  records: CurrentRecords,
  change: Change,
  receivedAt = change.createdAt,
): ChangeEvaluation {
  return applyChange(records, change, { authorId: 'provider-1', receivedAt });
}

/** The records after `changes`. Throws unless each one applies. */
export function applyChanges(records: CurrentRecords, ...changes: Change[]): CurrentRecords {
  return changes.reduce((currentRecords, change) => {
    const evaluation = evaluateChange(currentRecords, change);
    if (evaluation.outcome !== 'applied') {
      throw new Error(
        `Expected the ${change.entity} change to apply: ${JSON.stringify(evaluation)}`,
      );
    }
    return mergeRecords(currentRecords, evaluation.writes);
  }, records);
}
