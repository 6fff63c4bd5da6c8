const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits from zero to nine, and some scripts back to back. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/** Rewrites the digits of any script as 0 to 9. */
export function toAsciiDigits(typed: string): string {
  return Array.from(typed, (char) => (DIGIT.test(char) ? digitValue(char) : char)).join("");
}
