import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { PinPrompt } from "@relay-control/unit-client";

import { client } from "./client";
import { mirror } from "./mirror";

const prompt$ = observable<PinPrompt | null>(null);

mirror(client.pinPrompter.prompt, (prompt) => prompt$.set(prompt));

export function usePinPrompt(): PinPrompt | null {
  return useSelector(prompt$);
}

export function submitPin(pin: string): void {
  void client.pinPrompter.submit(pin);
}

export function cancelPin(): void {
  client.pinPrompter.cancel();
}

export function skipPin(): void {
  client.pinPrompter.skip();
}
