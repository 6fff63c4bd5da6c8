export { ChangePinScreen as default } from "@/components/unit-settings/change-pin-screen";
