/** One can be chance. */
const HANG_UPS_TO_BE_SURE = 2;

/** Finds out whether a unit hangs up on whatever comes before `auth`, a token included. */
export class HangUps {
  /** The count of all the units that are taken to run this one's firmware. */
  shared: HangUps | null = null;
  private inARow = 0;

  get areCertain(): boolean {
    return this.inARow >= HANG_UPS_TO_BE_SURE || this.shared?.areCertain === true;
  }

  add(): void {
    this.inARow += 1;
    this.shared?.add();
  }

  clear(): void {
    this.inARow = 0;
    this.shared?.clear();
  }
}
