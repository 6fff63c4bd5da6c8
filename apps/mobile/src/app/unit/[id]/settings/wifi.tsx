export { ChangeWifiScreen as default } from "@/components/unit-settings/change-wifi-screen";
