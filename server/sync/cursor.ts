import { formatPosition, parsePosition, type Position } from '../db/paging';
import { ApiError } from '../http/api-error';

interface HistoryCursor {
  /** Where the clinic's clock stood when the first pull delivered the open work. */
  firstPull: Position;
  /** The newest row that history has yet to deliver. It moves backward. */
  next: Position;
}

/** What `since` encodes. */
export interface PullCursor {
  /** The newest change that was delivered. It moves forward. */
  changes: Position;
  /** Absent once history is complete. */
  history?: HistoryCursor;
}

const SEPARATOR = '_';

export function formatPullCursor({ changes, history }: PullCursor): string {
  const positions = history ? [changes, history.firstPull, history.next] : [changes];
  return positions.map(formatPosition).join(SEPARATOR);
}

export function parseSincePosition(text: string): Position {
  const position = parsePosition(text);
  if (!position) throw new ApiError('invalid_request', 'since: must be a value from a reply');
  return position;
}

export function parsePullCursor(since: string): PullCursor {
  const [changes, firstPull, next] = since.split(SEPARATOR).map(parseSincePosition);
  if (changes && firstPull && next) return { changes, history: { firstPull, next } };
  return { changes: parseSincePosition(since) };
}
