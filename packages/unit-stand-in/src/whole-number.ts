import { InvalidArgumentError } from "commander";

/** Parses a command-line option. */
export function wholeNumber(min: number, max = 999_999_999): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };
}
