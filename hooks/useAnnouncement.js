import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useServices } from "../contexts/ServicesContext";

/**
 * Has a screen reader speak `message` whenever it changes on the focused screen. It replaces
 * `aria-live`, which iOS ignores and which React Native does not support on Text.
 */
export default function useAnnouncement(message) {
  const navigation = useNavigation();
  const { system } = useServices();
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current && navigation.isFocused()) {
      system.announceMessage(message);
    }
    previousMessageRef.current = message;
  }, [message, navigation, system]);
}
