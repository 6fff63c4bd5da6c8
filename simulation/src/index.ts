export { MemoryStorage } from "./world/memory-storage";
export { Phone } from "./world/phone";
export { Suspension } from "./world/suspension";
export { VirtualTime } from "./world/virtual-time";
export { World } from "./world/world";
