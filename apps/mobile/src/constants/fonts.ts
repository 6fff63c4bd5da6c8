import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";

/** Keyed by the family names in global.css. */
export const FONT_FILES = {
  Geist: Geist_400Regular,
  GeistSemiBold: Geist_600SemiBold,
  GeistMono: GeistMono_400Regular,
};
