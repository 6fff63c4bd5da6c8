import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

export type NoticeScreen = "devices" | "dashboard" | "channel" | "unitSettings" | "appSettings";

/** How an action ended, shown on one screen until it is dismissed or left. */
export type Notice = { screen: NoticeScreen; tone: "good" | "warning" | "danger"; text: string };

const notice$ = observable<Notice | null>(null);

export function showNotice(notice: Notice): void {
  notice$.set(notice);
}

export function clearNotice(screen: NoticeScreen): void {
  if (notice$.peek()?.screen === screen) notice$.set(null);
}

export function useNotice(screen: NoticeScreen): Notice | null {
  return useSelector(() => {
    const notice = notice$.get();
    return notice?.screen === screen ? notice : null;
  });
}
