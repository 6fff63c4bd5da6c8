export { DeleteScreen as default } from "@/components/unit-settings/delete-screen";
