import type { link as english } from "../en/link";

export const link: typeof english = {
  connection: {
    bluetooth: "Bluetooth",
    nearby: "Cerca",
    busy: "Ocupada",
    notConnected: "No conectada",
    notUnderstood: "No se entiende",
    live: "En línea",
    offline: "Sin conexión",
    checking: "Comprobando",
    needsSetup: "Sin configurar",
  },
  link: {
    wifi: "Wi-Fi",
    bluetooth: "Bluetooth",
    lastSeen: "Vista por última vez: {{time}}",
    neverSeen: "Aún no se ha visto",
    enterPin: "Conectar por Bluetooth con PIN",
    needsSetup:
      "Esta unidad ya no tiene PIN, así que cualquiera que esté cerca puede configurarla.",
    setUpAgain: "Configurar de nuevo",
    allowBluetooth: "Permitir Bluetooth",
    notUnderstood: "La app no entiende este firmware",
    tellMaker: "La unidad responde, pero no como se espera. Envía esto a su fabricante:",
    unreadable: "Operación: {{operation}}\nCampo: {{field}}",
    wholeReply: "toda la respuesta",
    lanBlocked:
      "La unidad dice estar en el Wi-Fi, pero este teléfono no la alcanza. Revisa el router, usa la misma red (no la de invitados) y, en iPhone, permite Red local.",
  },
  wifiProblem: {
    late: "El Wi-Fi tarda en responder.",
    noAnswer: "No hay respuesta por Wi-Fi.",
    badReply: "No se pudo leer la respuesta de la unidad por Wi-Fi.",
    notUnderstood: "La app no entiende la respuesta de este firmware.",
    busy: "La unidad está ocupada.",
    phoneOffWifi: "Este teléfono no está en una red Wi-Fi.",
    notLocal: "La dirección de la unidad no es local, así que solo se usa Bluetooth.",
    otherUnit: "Otra unidad tiene ahora su dirección.",
  },
  bluetooth: {
    searching: "Buscándola por Bluetooth…",
    connected: "Conectada por Bluetooth, esperando su estado.",
    needsPin: "La unidad está cerca.",
    nearby: "La unidad está cerca. Conectando…",
    busy: "La unidad está cerca, pero ocupada.",
    scanFailed: "La búsqueda por Bluetooth ha fallado. Desactiva y activa el Bluetooth.",
    locationOff: "Activa la ubicación: este teléfono la necesita para encontrarla por Bluetooth.",
    noFreeConnection:
      "Todas las conexiones Bluetooth de este teléfono están en uso. Reinténtalo en un momento.",
    away: "Está fuera del alcance de Bluetooth u ocupada con otro teléfono. Acércate.",
    off: "Activa el Bluetooth para conectar de cerca.",
    denied: "Permite el Bluetooth a esta app en Ajustes para conectar de cerca.",
    unsupported: "Este teléfono no tiene Bluetooth para conectar con ella.",
    pairingRefused: "Se rechazó el emparejamiento Bluetooth. Reinténtalo y acéptalo.",
    pairingStale:
      "La unidad ha olvidado este teléfono. Olvídala en los ajustes de Bluetooth y reinténtalo.",
  },
};
