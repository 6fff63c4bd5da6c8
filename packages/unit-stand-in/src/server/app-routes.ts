import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { BROWSER_BUILD_DIR } from "../package-files";

/** Serves the app's browser build, and tells it where the stand-in is. */
export function appRoutes(controlUrl: string): Hono {
  const indexFile = join(BROWSER_BUILD_DIR, "index.html");
  if (!existsSync(indexFile)) throw new Error("There is no browser build. Run `pnpm build:web`.");
  const page = readFileSync(indexFile, "utf8").replace(
    "</head>",
    `<meta name="stand-in" content="${controlUrl}"></head>`,
  );
  return new Hono()
    .get("/:file{.+\\.\\w+}", serveStatic({ root: BROWSER_BUILD_DIR }))
    .get("*", (context) => context.html(page));
}
