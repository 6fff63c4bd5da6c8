import { encodeText } from "../text";

export const DEFAULT_MTU = 23;
export const LARGEST_MTU = 517;

const ATT_HEADER_BYTES = 3;
// Android 14 negotiates an MTU of 517, yet drops values longer than this.
const LARGEST_VALUE_BYTES = 512;
const NUL = 0x00;
const NEWLINE = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

export function chunkSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, LARGEST_VALUE_BYTES);
}

/** Cuts bytes into the values that Bluetooth carries at this MTU. */
export function toChunks(bytes: Uint8Array, mtu: number): Uint8Array[] {
  const size = chunkSize(mtu);
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

export function frameLine(text: string, mtu: number): Uint8Array[] {
  return toChunks(encodeText(`${text}\n`), mtu);
}

/**
 * Joins chunks into lines in fixed memory, skipping NUL, CR and blank lines. A line past the limit
 * is reported once, as soon as it passes it, and the rest of it is skipped.
 */
export class LineDecoder {
  private readonly line: Uint8Array;
  private length = 0;

  constructor(maxBytes: number) {
    this.line = new Uint8Array(maxBytes);
  }

  /** Whether more than blanks has come since the last newline. */
  get isMidLine(): boolean {
    return this.line.subarray(0, this.length).some((byte) => byte > SPACE);
  }

  push(chunk: Uint8Array): (Uint8Array | "tooLong")[] {
    const lines: (Uint8Array | "tooLong")[] = [];
    for (const byte of chunk) {
      if (byte === NUL || byte === CARRIAGE_RETURN) continue;
      if (byte === NEWLINE) {
        const fits = this.length <= this.line.length;
        if (fits && this.isMidLine) lines.push(this.line.slice(0, this.length));
        this.length = 0;
        continue;
      }
      if (this.length < this.line.length) this.line[this.length] = byte;
      else if (this.length === this.line.length) lines.push("tooLong");
      this.length += 1;
    }
    return lines;
  }
}
