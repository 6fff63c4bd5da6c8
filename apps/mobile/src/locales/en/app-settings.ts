export const appSettings = {
  appSettings: {
    title: "App settings",
    language: "Language",
    languages: {
      phone: "Phone's",
      en: "English",
      es: "Español",
    },
    clock: "Clock",
    clocks: {
      "24h": "24 h",
      "12h": "12 h",
    },
  },
  about: {
    title: "About",
    version: "Version",
    privacy: "Privacy",
    local: "All data stays local.",
    localDetail:
      "The app talks only to your units, over your own Wi-Fi and Bluetooth. There is no account, server or analytics. PINs and Wi-Fi passwords are never stored.",
    translation: "The Spanish text is machine-translated.",
  },
};
