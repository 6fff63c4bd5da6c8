/** The run can't go on, for a reason that is no verdict on the firmware. */
export class StoppedError extends Error {}

/** The checks that follow depend on one that has just failed. */
export class FailedCheckError extends Error {}

type Verdict = "ok" | "copes" | "FAIL" | "skip";

/** Prints a line for each check, once however often the check is made. */
export class Report {
  private readonly lines = new Map<string, Verdict>();

  constructor(readonly print: (line: string) => void) {}

  get hasFailures(): boolean {
    return this.count("FAIL") > 0;
  }

  add(verdict: Verdict, text: string): void {
    const line = `${verdict.padEnd(6)} ${text}`;
    if (!this.lines.has(line)) this.print(line);
    this.lines.set(line, verdict);
  }

  /** `otherwise` is what it means for the app if the expectation is not met. */
  expect(isMet: boolean, subject: string, expected: string, otherwise: "copes" | "FAIL"): void {
    if (isMet) this.add("ok", `${subject}: ${expected}`);
    else this.add(otherwise, `${subject}: expected ${expected}`);
  }

  /** The same for an expectation without which the run can't go on. */
  require(isMet: boolean, subject: string, expected: string): asserts isMet {
    this.expect(isMet, subject, expected, "FAIL");
    if (!isMet) throw new FailedCheckError();
  }

  summary(): string {
    const [ok, copes, failed] = [this.count("ok"), this.count("copes"), this.count("FAIL")];
    return `${ok} ok, ${copes} where the app copes, ${failed} that the app can't work with.`;
  }

  private count(verdict: Verdict): number {
    return [...this.lines.values()].filter((each) => each === verdict).length;
  }
}
