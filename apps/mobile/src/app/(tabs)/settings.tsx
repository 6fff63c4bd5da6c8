export { AppSettingsScreen as default } from "@/components/app-settings/app-settings-screen";
