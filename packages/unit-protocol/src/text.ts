export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Bytes that are not UTF-8 become U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/** Such a text is no longer what the unit sent, so it must never be sent back. */
export function hasUndecodedBytes(text: string): boolean {
  return text.includes("\uFFFD");
}

export function utf8Length(text: string): number {
  return encodeText(text).length;
}

export function codePointLength(text: string): number {
  return Array.from(text).length;
}

/** Undefined, which no schema accepts, for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
