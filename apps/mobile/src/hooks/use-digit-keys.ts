export type DigitKeys = { onDigit(digit: string): void; onErase(): void; onConfirm(): void };

/** Lets a computer's keyboard work the keypad. A phone has only the keypad. */
export function useDigitKeys(_keys: DigitKeys): void {}
