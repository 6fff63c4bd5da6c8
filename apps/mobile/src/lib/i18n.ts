import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { es } from "@/locales/es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
