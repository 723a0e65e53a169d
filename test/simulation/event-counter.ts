/** Counts what really happened, since a scheduled fault or action can find nothing to act on. */
export class EventCounter {
  readonly counts: Record<string, number> = {};

  add(category: 'action' | 'fault' | 'outcome' | 'sync', name: string): void {
    const key = `${category} ${name}`;
    this.counts[key] = (this.counts[key] ?? 0) + 1;
  }

  format(): string {
    return Object.entries(this.counts)
      .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey))
      .map(([key, count]) => `${String(count).padStart(8)}  ${key}`)
      .join('\n');
  }
}
