import type { devices as english } from "../en/devices";

export const devices: typeof english = {
  devices: {
    title: "Dispositivos",
    add: "Añadir unidad",
    empty: "Aún no hay unidades",
    emptyHint: "Enciende una unidad de relés y acércate a ella. Se configura por Bluetooth.",
    count_one: "{{count}} unidad",
    count_other: "{{count}} unidades",
    bluetoothOnly: "Solo Bluetooth",
    checkNearby: "Comprobar unidades cercanas",
    lastKnown: "{{state}} · {{time}}",
    held: "{{held}}: {{names}}",
    obstacle: {
      off: "Activa el Bluetooth para encontrar unidades cercanas.",
      denied: "Permite el Bluetooth para encontrar unidades cercanas.",
      scanFailed: "La búsqueda de unidades cercanas ha fallado. Desactiva y activa el Bluetooth.",
      locationOff: "Activa la ubicación para encontrar unidades cercanas.",
      unsupported: "Este teléfono no tiene Bluetooth: las unidades necesitan Wi-Fi.",
    },
    clearDamaged: "Quitar",
    damaged_one: "No se puede leer {{count}} unidad guardada. Si falta aquí, añádela de nuevo.",
    damaged_other:
      "No se pueden leer {{count}} unidades guardadas. Añade de nuevo las que falten aquí.",
    newer_one: "Una versión más reciente guardó {{count}} unidad. Actualiza la app para verla.",
    newer_other:
      "Una versión más reciente guardó {{count}} unidades. Actualiza la app para verlas.",
  },
};
