const KEPT_ENTRIES = 500;

/** The latest entries, oldest first, so that a stand-in left running does not grow. */
export class RecentLog<Entry> {
  readonly entries: Entry[] = [];

  add(entry: Entry): void {
    if (this.entries.push(entry) > KEPT_ENTRIES) this.entries.shift();
  }
}
