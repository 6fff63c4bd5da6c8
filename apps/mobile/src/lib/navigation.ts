import { router, type Href } from "expo-router";

/** Takes the place of this screen if it is not underneath, as when one is opened by its address. */
export function goBackTo(screen: Href): void {
  router.dismissTo(screen);
}

export function goToDevices(): void {
  goBackTo("/");
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToDevices();
}
