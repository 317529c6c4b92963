import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "../contexts/ServicesContext";

export default function useKeepScreenAwake(isEnabled) {
  const { system } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      system.setKeepAwake(true);
      return () => system.setKeepAwake(false);
    }, [isEnabled, system]),
  );
}
