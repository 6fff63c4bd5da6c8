export type { PreviewedChanges } from "./actions/channel-actions";
export {
  changedNothing,
  hasTaken,
  needsAttention,
  type ActionLabel,
  type ActionResult,
  type ChannelName,
  type Outcome,
} from "./actions/result";
export type { Readable } from "./async/store";
export type { PinProblem, PinPrompt, PinPrompter, PinPurpose } from "./auth/pin-prompter";
export { isLocalAddress } from "./links/address-rules";
export { BluetoothLink } from "./links/bluetooth-link";
export { httpLinks } from "./links/http-link";
export * from "./names";
export type * from "./platform";
export { RelayClient } from "./relay-client";
export type { Obstacle, UnitNetwork, WifiFailure, WifiJoinState } from "./setup/join-state";
export type { LanStatus } from "./setup/lan-check";
export { networkKey, validateSsid, validateWifiPassword } from "./setup/networks";
export type { SetupFlow } from "./setup/setup-flow";
export type { RepeatOffer } from "./setup/setup-memory";
export type { CopyOffer, SetupStep } from "./setup/setup-step";
export type { FoundUnit, ScanPhase, ScanState } from "./setup/unit-scan";
export type { WifiJoin } from "./setup/wifi-join";
export type { UnitListPoller } from "./site/unit-list-poller";
export type { SiteStatus } from "./site/site-controller";
export type { UnitRecord, UnreadableRecords } from "./storage/unit-records";
export { tryToStore, VersionedStorage } from "./storage/versioned-storage";
export type { BluetoothProblem, Failure, UnreadableField, WifiProblem } from "./errors";
export type { LinkKind } from "./transport/transport";
export * from "./unit/previews";
export type * from "./unit/snapshot";
export type { UnitController } from "./unit/unit-controller";
