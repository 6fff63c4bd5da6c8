export { RenameScreen as default } from "@/components/unit-settings/rename-screen";
