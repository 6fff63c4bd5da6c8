import type { appSettings as english } from "../en/app-settings";

export const appSettings: typeof english = {
  appSettings: {
    title: "Ajustes de la app",
    language: "Idioma",
    languages: {
      phone: "Del teléfono",
      en: "English",
      es: "Español",
    },
    clock: "Reloj",
    clocks: {
      "24h": "24 h",
      "12h": "12 h",
    },
  },
  about: {
    title: "Acerca de",
    version: "Versión",
    privacy: "Privacidad",
    local: "Todos los datos son locales.",
    localDetail:
      "La app solo habla con tus unidades, por tu Wi-Fi y por Bluetooth. No hay cuenta, servidor ni analítica. Los PIN y las contraseñas Wi-Fi nunca se guardan.",
    translation: "El texto en español es una traducción automática.",
  },
};
