import { fileURLToPath } from "node:url";

// This file sits one level below the package, as does the bundle that it is packed into.
export const CONTROL_PAGE_DIR = fileURLToPath(new URL("../control-page", import.meta.url));
export const BROWSER_BUILD_DIR = fileURLToPath(new URL("../browser-build", import.meta.url));
