import {
  applyChange,
  createEmptyRecordSet,
  createRefusal,
  findById,
  mergeRecords,
  type Change,
  type ChangeContext,
  type ChangeEvaluation,
  type ChangeResult,
  type Colleague,
  type CurrentRecords,
  type RecordSet,
  type Timestamp,
} from '@shanko/domain';

import type { ParsedChange } from './parse-change';
import type { PushState } from './push-state';

export interface Delivery {
  senderId: string;
  receivedAt: Timestamp;
}

interface Outcome {
  changeId: string;
  authorId: string;
  change: Change;
  result: ChangeResult;
}

interface BatchEvaluation {
  results: ChangeResult[];
  writes: RecordSet;
  /** The outcomes to store. A refusal is not stored, so that a retry is evaluated again. */
  newOutcomes: Outcome[];
}

function isRecordIdTaken(records: RecordSet, change: Change): boolean {
  if (change.op !== 'create') return false;
  const careRecords = change.entity === 'service' ? records.services : records.escalations;
  return careRecords.some((record) => record.id === change.recordId);
}

function evaluateChange(
  records: CurrentRecords,
  colleagues: Colleague[],
  change: Change,
  context: ChangeContext,
): ChangeEvaluation {
  if (!findById(colleagues, context.authorId)) {
    return createRefusal(
      'unknown_author',
      `Provider ${context.authorId} has never worked at this clinic.`,
    );
  }
  if (isRecordIdTaken(records, change)) {
    return createRefusal(
      'duplicate_record',
      `Another change already created ${change.entity} ${change.recordId}.`,
    );
  }
  return applyChange(records, change, context);
}

/** Evaluates the changes in order, each against the records as the earlier ones left them. */
export function evaluateBatch(
  batch: ParsedChange[],
  state: PushState,
  { senderId, receivedAt }: Delivery,
): BatchEvaluation {
  const knownResults = new Map<string | null, ChangeResult>(state.storedResults);
  const newOutcomes: Outcome[] = [];
  let writes = createEmptyRecordSet();

  function resolveChange(parsed: ParsedChange): ChangeResult {
    const knownResult = knownResults.get(parsed.id);
    if (knownResult) return knownResult;
    if ('refusal' in parsed) return { id: parsed.id, ...parsed.refusal };

    const { id, change } = parsed;
    const authorId = change.authorId ?? senderId;
    const records = mergeRecords(state.records, writes);
    const evaluation = evaluateChange(records, state.colleagues, change, { authorId, receivedAt });
    if (evaluation.outcome === 'refused') return { id, ...evaluation };

    const { writes: changeWrites, ...outcome } = evaluation;
    const result = { id, ...outcome };
    writes = mergeRecords(writes, changeWrites);
    knownResults.set(id, result);
    newOutcomes.push({ changeId: id, authorId, change, result });
    return result;
  }

  const results = batch.map(resolveChange);
  return { results, writes, newOutcomes };
}
