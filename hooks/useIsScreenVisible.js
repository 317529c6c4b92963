import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { selectIsForeground } from "../state/sync/connection";

export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);

  return isFocused && isForeground;
}
