import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useDevice } from "../hooks/useDevice";

// Hermes keeps the time zone that it started in. After a journey, "today" and every time shown or picked would be
// hours off, and only a restart cures that. It waits until the calling screen is on top, so no editor loses its text.
export function useRestartInNewZone() {
  const device = useDevice();

  useFocusEffect(
    useCallback(() => {
      function restartIfMoved() {
        if (device.lifecycle.isForeground() && device.timeZone() !== device.zoneAtStart) device.restart();
      }
      restartIfMoved();
      return device.lifecycle.subscribe(restartIfMoved);
    }, [device])
  );
}
