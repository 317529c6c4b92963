import { useSelector } from "react-redux";

import useCurrentTime from "./useCurrentTime";
import { selectUserId } from "../state/session";
import { canAddItems } from "../utils/runs";

export default function useCanAddItems(run) {
  return canAddItems(run, useSelector(selectUserId), useCurrentTime());
}
