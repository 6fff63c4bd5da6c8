export { UnitSettingsScreen as default } from "@/components/unit-settings/unit-settings-screen";
