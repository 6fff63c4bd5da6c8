import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type Context } from "hono";
import { cors } from "hono/cors";
import { HTTPException } from "hono/http-exception";
import * as z from "zod/mini";
import english from "zod/v4/locales/en.js";

import {
  parseJson,
  RADIO_STATES,
  SCAN_FAULTS,
  type UnitAddress,
} from "@relay-control/unit-protocol";

import { applyControls, controlsSchema, validateControls } from "../model/controls";
import { inspect } from "../model/inspection";
import type { SimulatedUnit } from "../model/simulated-unit";
import type { Site } from "../model/site";
import { CONTROL_PAGE_DIR } from "../package-files";
import type { VirtualRadio } from "../virtual/virtual-radio";

const unitControlsSchema = z.extend(controlsSchema, { newAddress: z.optional(z.boolean()) });

const radioControlsSchema = z.strictObject({
  state: z.optional(z.enum(RADIO_STATES)),
  scanFault: z.optional(z.nullable(z.enum(SCAN_FAULTS))),
  limitScans: z.optional(z.boolean()),
});

const phoneControlsSchema = z.strictObject({ wifi: z.boolean() });
const routerControlsSchema = z.strictObject({ up: z.boolean() });

async function readBody<Body>(context: Context, schema: z.ZodMiniType<Body>): Promise<Body> {
  const body = schema.safeParse(parseJson(await context.req.text()), {
    error: english().localeError,
  });
  if (body.success) return body.data;
  throw new HTTPException(400, { message: z.prettifyError(body.error) });
}

export function controlRoutes(
  site: Site,
  radio: VirtualRadio,
  openAddress: () => Promise<UnitAddress>,
): Hono {
  const unitOf = (context: Context): SimulatedUnit => site.unit(Number(context.req.param("n")));
  const radioReport = async (context: Context): Promise<Response> =>
    context.json({
      state: await radio.state(),
      permissionRequests: radio.permissionRequests,
      ...radio.report(),
    });
  const phoneReport = (context: Context): Response =>
    context.json({ wifi: site.lan.isPhoneOnWifi });
  const routerReport = (context: Context): Response => context.json({ up: site.lan.isRouterUp });

  return new Hono()
    .use("/radio/*", cors())
    .use("/phone", cors())
    .get("/units", (context) => context.json(site.units.map(inspect)))
    .get("/units/:n", (context) => context.json(inspect(unitOf(context))))
    .post("/units/:n", async (context) => {
      const unit = unitOf(context);
      const { newAddress, ...controls } = await readBody(context, unitControlsSchema);
      const message = validateControls(unit, controls);
      if (message) throw new HTTPException(400, { message });
      const address = newAddress ? await openAddress() : null;
      applyControls(site, unit, controls);
      if (address) site.assign(unit, address);
      return context.json(inspect(unit));
    })
    .get("/phone", phoneReport)
    .post("/phone", async (context) => {
      site.lan.set({ phoneWifi: (await readBody(context, phoneControlsSchema)).wifi });
      return phoneReport(context);
    })
    .get("/router", routerReport)
    .post("/router", async (context) => {
      site.lan.set({ router: (await readBody(context, routerControlsSchema)).up });
      return routerReport(context);
    })
    .get("/radio", radioReport)
    .post("/radio", async (context) => {
      const {
        state,
        scanFault = radio.scanFault,
        limitScans = radio.limitScans,
      } = await readBody(context, radioControlsSchema);
      if (state) radio.setState(state);
      radio.scanFault = scanFault;
      radio.limitScans = limitScans;
      return radioReport(context);
    })
    .post("/radio/permission", async (context) => {
      await radio.requestPermission();
      return radioReport(context);
    })
    .use(serveStatic({ root: CONTROL_PAGE_DIR }))
    .onError((error, context) => {
      if (error instanceof HTTPException)
        return context.json({ error: error.message }, error.status);
      return context.json({ error: error.message }, error instanceof RangeError ? 404 : 500);
    });
}
