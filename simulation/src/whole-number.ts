import { InvalidArgumentError } from "commander";

/** Parses a command-line option. */
export function wholeNumberFrom(min: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,9}$/.test(text) && Number(text) >= min) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to 999999999.`);
  };
}
