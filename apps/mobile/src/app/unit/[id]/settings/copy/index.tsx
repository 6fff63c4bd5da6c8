export { CopySourcesScreen as default } from "@/components/copy/copy-sources-screen";
