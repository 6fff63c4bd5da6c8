export { AboutScreen as default } from "@/components/app-settings/about-screen";
