import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useUnitId } from "@/components/unit/unit-layout";
import { WifiPage } from "@/components/wifi/wifi-page";
import { goBackTo } from "@/lib/navigation";
import { visibleSsid } from "@/lib/visible-ssid";
import { showNotice } from "@/state/notice";
import { useUnit } from "@/state/units";
import { beginWifiChange, useWifiJoin } from "@/state/wifi";

export function ChangeWifiScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const wifi = useWifiJoin();
  const isOver = wifi?.phase === "joined" || wifi?.phase === "abandoned";
  const joinedSsid = wifi?.phase === "joined" ? wifi.currentSsid : null;

  useEffect(() => beginWifiChange(id), [id]);
  useEffect(() => {
    if (joinedSsid !== null) {
      showNotice({
        screen: "unitSettings",
        tone: "good",
        text: t("wifi.current", { ssid: visibleSsid(joinedSsid) }),
      });
    }
    if (isOver) goBackTo(`/unit/${id}/settings`);
  }, [id, isOver, joinedSsid, t]);

  return wifi && <WifiPage subtitle={name} wifi={wifi} />;
}
