export { UnitLayout as default } from "@/components/unit/unit-layout";
