import type { ClientPlatform } from "@relay-control/unit-client";

/** The part of the platform that differs between a phone and the browser. */
export type PhoneLinks = Pick<ClientPlatform, "fetch" | "radio" | "network" | "allowLoopback">;
