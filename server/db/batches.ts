// PostgreSQL accepts at most 65,535 parameters in one statement.
const BATCH_SIZE = 5000;

export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    yield rows.slice(offset, offset + BATCH_SIZE);
  }
}
