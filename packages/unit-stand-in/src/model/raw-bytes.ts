// Bytes that are not UTF-8 travel inside a string as lone surrogates, U+DC80 to U+DCFF.
import { Buffer } from "node:buffer";

export function rawText(hex: string): string {
  const units = [...Buffer.from(hex, "hex")].map((byte) => (byte < 0x80 ? byte : 0xdc00 + byte));
  return String.fromCharCode(...units);
}

/** UTF-8 JSON, with the bytes of any `rawText` as they were. */
export function encodeJson(value: unknown): Uint8Array {
  const bytes = Buffer.from(JSON.stringify(value))
    .toString("latin1")
    .replace(/\\(?:udc([89a-f].)|.)/g, (escape, hex?: string) =>
      hex ? String.fromCharCode(parseInt(hex, 16)) : escape,
    );
  return Uint8Array.from(Buffer.from(bytes, "latin1"));
}
