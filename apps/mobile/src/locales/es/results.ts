import type { results as english } from "../en/results";

export const results: typeof english = {
  outcome: {
    unconfirmed: "Sin confirmar. Puede que la unidad no haya aplicado el cambio; revisa su estado.",
    unreachable: "No se pudo contactar con la unidad. No se enviará nada más tarde.",
    busy: "La unidad está ocupada. Reinténtalo en un momento.",
    refused: "La unidad lo rechazó.",
    needsSetup: "Hay que configurar esta unidad de nuevo.",
  },
};
