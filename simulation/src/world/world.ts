import type { ClientPlatform } from "@relay-control/unit-client";
import { DEFAULT_PORT } from "@relay-control/unit-protocol";
import {
  applyControls,
  inspect,
  Site,
  TYPICAL_LINK,
  type Controls,
  type Inspection,
  type LinkModel,
} from "@relay-control/unit-stand-in";

import { Phone } from "./phone";
import { VirtualTime } from "./virtual-time";

/** Stand-in units and phones under one virtual clock. Unit n is at 192.168.1.(10 + n). */
export class World {
  readonly time = new VirtualTime();
  readonly site: Site;

  constructor(
    unitCount = 1,
    readonly link: LinkModel = TYPICAL_LINK,
  ) {
    const addresses = Array.from({ length: unitCount }, (_, index) => ({
      ip: `192.168.1.${11 + index}`,
      port: DEFAULT_PORT,
    }));
    this.site = new Site(this.time, addresses);
  }

  newPhone(adapt?: (platform: ClientPlatform) => ClientPlatform): Phone {
    return new Phone(this.time, this.site, this.link, adapt);
  }

  control(unit: number, controls: Controls): void {
    applyControls(this.site, this.site.unit(unit), controls);
  }

  inspect(unit: number): Inspection {
    return inspect(this.site.unit(unit));
  }
}
