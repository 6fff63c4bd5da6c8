import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type {
  FoundUnit,
  PinPrompt,
  ScanState,
  SetupFlow,
  SetupStep,
} from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";
import { mirror } from "./mirror";
import { showWifiJoin } from "./wifi";

const FIRST_STEP: SetupStep = { name: "scan" };
const NO_SCAN: ScanState = { phase: "starting", units: [] };

const step$ = observable<{ step: SetupStep }>({ step: FIRST_STEP });
const scan$ = observable<ScanState>(NO_SCAN);
const prompt$ = observable<PinPrompt | null>(null);
let flow: SetupFlow | null = null;

export function beginSetup(): Cancel {
  const started = client.startSetup();
  flow = started;
  const mirrors = [
    mirror(started.scan.state, (scan) => scan$.set(scan)),
    mirror(started.pinPrompter.prompt, (prompt) => prompt$.set(prompt)),
    mirror(started.step, (step) => {
      showWifiJoin(step.name === "wifi" ? started.wifi : null);
      step$.set({ step });
    }),
  ];
  return () => {
    started.close();
    for (const stop of mirrors) stop();
    if (flow !== started) return;
    showWifiJoin(null);
    step$.set({ step: FIRST_STEP });
    scan$.set(NO_SCAN);
  };
}

export function useSetupStep(): SetupStep {
  return useSelector(() => step$.get().step);
}

export function useScan(): ScanState {
  return useSelector(scan$);
}

export function useSetupPrompt(): PinPrompt | null {
  return useSelector(prompt$);
}

export function scanAgain(): void {
  flow?.backToScan();
}

export function chooseUnit(unit: FoundUnit): void {
  void flow?.choose(unit);
}

export function submitSetupPin(pin: string): void {
  void flow?.pinPrompter.submit(pin);
}

/** Returns the unit's id. Throws if the phone could not store it. */
export function finishSetup(name: string): string | undefined {
  return flow?.finish(name);
}
