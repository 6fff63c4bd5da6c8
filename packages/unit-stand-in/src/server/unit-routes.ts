import { once } from "node:events";

import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Hono, type Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import { stream } from "hono/streaming";

import { MAX_REQUEST_BYTES, RPC_PATH } from "@relay-control/unit-protocol";

import { deliverOverWifi, FILLER } from "../model/delivery";
import type { SimulatedUnit } from "../model/simulated-unit";

type UnitEnv = { Bindings: HttpBindings };

function resetConnection(context: Context<UnitEnv>): Response {
  context.env.incoming.socket.resetAndDestroy();
  return RESPONSE_ALREADY_SENT;
}

/** One address on the pretend LAN, answered by whichever unit holds it at the time. */
export function unitRoutes(holder: () => SimulatedUnit | undefined): Hono<UnitEnv> {
  const respond = async (context: Context<UnitEnv>, message: Uint8Array): Promise<Response> => {
    const unit = holder();
    if (!unit) return resetConnection(context);
    const release = unit.acceptHttp(() => resetConnection(context));
    const hungUp = once(context.env.outgoing, "close").then(release, release);

    const delivery = await deliverOverWifi(unit, message);
    if (delivery === "nothing") return hungUp.then(() => RESPONSE_ALREADY_SENT);
    release();
    if (delivery !== "endless") {
      return context.body(new Uint8Array(delivery), 200, {
        "Content-Type": "application/json",
        "Cache-Control": "no-store",
      });
    }
    return stream(context, async (body) => {
      while (!body.aborted) await body.write(FILLER).then(() => body.sleep(1));
    });
  };

  return new Hono<UnitEnv>()
    .use(async (context, next) =>
      holder()?.isReachableOverWifi ? next() : resetConnection(context),
    )
    .use(cors({ maxAge: 600 }))
    .post(
      RPC_PATH,
      bodyLimit({
        maxSize: MAX_REQUEST_BYTES,
        onError: (context) => respond(context, new Uint8Array()),
      }),
      async (context) => respond(context, new Uint8Array(await context.req.arrayBuffer())),
    );
}
