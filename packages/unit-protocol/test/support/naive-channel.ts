// A second opinion on the channel rules: it ticks once a second, and imports nothing from src.

const DAY = 86_400;

function secondOfDay(timeOfDay) {
  const digit = (index) => timeOfDay.charCodeAt(index) - 48;
  return digit(0) * 36_000 + digit(1) * 3600 + digit(3) * 600 + digit(4) * 60;
}

/** `clock` counts seconds from a Monday's midnight. */
export function isGateOpen({ enabled, days, start, end }, clock) {
  if (!enabled) return true;
  const today = Math.floor(clock / DAY) % 7;
  const isChosen = (day) => Math.floor(days / 2 ** day) % 2 === 1;
  const [now, from, to] = [clock % DAY, secondOfDay(start), secondOfDay(end)];
  if (from < to) return isChosen(today) && now >= from && now < to;
  return (isChosen(today) && now >= from) || (isChosen((today + 6) % 7) && now < to);
}

export class NaiveChannel {
  ac = "PRESENT";
  lastKnownAc = "PRESENT";
  target = false;
  secondsSinceTarget = 0;
  settled = false;
  closed = false;

  constructor(config, clock) {
    this.config = config;
    this.clock = clock;
    this.look();
  }

  copy() {
    return Object.assign(Object.create(NaiveChannel.prototype), this);
  }

  get gateOpen() {
    return isGateOpen(this.config.schedule, this.clock);
  }

  get timeout() {
    return { KNOB: this.config.knobSec, VIRTUAL: this.config.timeoutSec }[
      this.config.timeoutSource
    ];
  }

  /** The state that its config asks for, timeouts aside. */
  get asked() {
    return this.target && this.gateOpen;
  }

  get report() {
    if (!this.gateOpen) return { state: "OFF", remainingSec: 0 };
    if (this.settled === this.target)
      return { state: this.settled ? "ON" : "OFF", remainingSec: 0 };
    return { state: "PENDING", remainingSec: this.timeout - this.secondsSinceTarget };
  }

  tick() {
    this.clock += 1;
    this.secondsSinceTarget += 1;
    this.look();
  }

  configure(fields) {
    this.config = { ...this.config, ...fields };
    this.look();
  }

  /** Takes a `setChannel` or a `setManual`. */
  receive({ op, ch: _ch, on, ...fields }) {
    this.configure(op === "setManual" ? { manualOn: on } : fields);
  }

  play(event) {
    for (let left = event.wait ?? 0; left > 0; left -= 1) this.tick();
    if (event.ac) this.ac = event.ac;
    if (this.ac !== "UNKNOWN") this.lastKnownAc = this.ac;
    if (event.clock) this.clock = event.clock;
    if (event.restart) this.target = this.settled = this.closed = false;
    this.configure(event.configure);
  }

  look() {
    const target = {
      AC_ON: this.lastKnownAc === "PRESENT",
      AC_OFF: this.lastKnownAc === "LOST",
      ALWAYS: true,
      MANUAL: this.config.manualOn,
    }[this.config.mode];
    if (target !== this.target) this.secondsSinceTarget = 0;
    this.target = target;
    if (this.secondsSinceTarget >= this.timeout) this.settled = target;
    const loadIsOff = !this.closed || !this.gateOpen;
    if (!target && loadIsOff) this.settled = false;
    this.closed = this.settled && this.gateOpen;
  }
}

/** Seconds until the contact next moves with nothing but time passing. Null if not by `limit`. */
export function secondsToMove(channel, limit) {
  const future = channel.copy();
  for (let seconds = 1; seconds <= limit; seconds += 1) {
    future.tick();
    if (future.closed !== channel.closed) return seconds;
  }
  return null;
}
