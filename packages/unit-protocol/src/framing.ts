export const DEFAULT_MTU = 23;
export const LARGEST_MTU = 517;

const ATT_HEADER_BYTES = 3;
// Android 14 negotiates an MTU of 517, yet drops values longer than this.
const LARGEST_VALUE_BYTES = 512;
const NEWLINE = 0x0a;

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Throws on bytes that are not UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
}

export function utf8Length(text: string): number {
  return encodeText(text).length;
}

export function chunkSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, LARGEST_VALUE_BYTES);
}

/** Cuts one line of text, newline added, into the values that Bluetooth carries at this MTU. */
export function frameLine(text: string, mtu: number): Uint8Array[] {
  const bytes = encodeText(`${text}\n`);
  const size = chunkSize(mtu);
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

export type DecodedLine = { text: string } | { flaw: "tooLong" | "notUtf8" };

/**
 * Joins chunks into lines in fixed memory. A line past the limit is reported once, as soon as it
 * passes it, and the rest of it is skipped.
 */
export class LineDecoder {
  private readonly line: Uint8Array;
  private length = 0;

  constructor(maxBytes: number) {
    this.line = new Uint8Array(maxBytes);
  }

  get isMidLine(): boolean {
    return this.length > 0;
  }

  push(chunk: Uint8Array): DecodedLine[] {
    const lines: DecodedLine[] = [];
    for (const byte of chunk) {
      if (byte === NEWLINE) {
        if (this.length <= this.line.length) lines.push(this.decodeLine());
        this.length = 0;
        continue;
      }
      if (this.length < this.line.length) this.line[this.length] = byte;
      else if (this.length === this.line.length) lines.push({ flaw: "tooLong" });
      this.length += 1;
    }
    return lines;
  }

  private decodeLine(): DecodedLine {
    try {
      return { text: decodeText(this.line.subarray(0, this.length)) };
    } catch {
      return { flaw: "notUtf8" };
    }
  }
}
