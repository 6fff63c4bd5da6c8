import { RelayClient } from "@relay-control/unit-client";

import { platform } from "@/lib/platform";

/** For the stores in this folder. Screens go through them. */
export const client = new RelayClient(platform);
