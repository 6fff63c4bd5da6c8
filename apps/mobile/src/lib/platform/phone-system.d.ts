import type { PhoneSystem } from "./links";

// Metro takes the file for each platform, which keeps Android's libraries out of the iOS bundle.
export declare const phoneSystem: PhoneSystem;
