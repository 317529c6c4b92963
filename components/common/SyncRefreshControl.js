import { RefreshControl } from "react-native";
import { useDispatch } from "react-redux";

import { HEADER_CURVE_HEIGHT } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import { requestSync } from "../../state/apiRequests";

/** On Android, ScrollView passes itself and its style to this element, so props are forwarded. */
export default function SyncRefreshControl(props) {
  const dispatch = useDispatch();
  const { colors, tones } = useTheme();
  const { runAction, isRunning } = useAsyncAction(() => dispatch(requestSync()));

  return (
    <RefreshControl
      {...props}
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={colors.accent}
      colors={[tones.accent.solid]}
      progressViewOffset={HEADER_CURVE_HEIGHT}
    />
  );
}
