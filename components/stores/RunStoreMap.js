import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import StoreIcon from "./StoreIcon";
import StorePin from "./StorePin";
import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useCurrentPosition from "../../hooks/useCurrentPosition";
import useTranslation from "../../hooks/useTranslation";
import { requestSync } from "../../state/apiRequests";
import { selectRunById } from "../../state/runs/selectors";
import { selectStoreById } from "../../state/stores/selectors";
import { formatClockTime } from "../../utils/dates";
import { formatStoreDetails } from "../../utils/storeChoices";
import Badge from "../common/Badge";
import Card from "../common/Card";
import ListRow from "../common/ListRow";

const STREET_ZOOM_LEVEL = 14.5;

/** The run's store and arrival state on a map. Without a map, the store and its distance as text. */
export default function RunStoreMap({ runId }) {
  const dispatch = useDispatch();
  const { StoreMap } = useServices();
  const { isDark } = useTheme();
  const { t, language } = useTranslation();
  const { position } = useCurrentPosition();
  const run = useSelector((state) => selectRunById(state, runId));
  const store = useSelector((state) => selectStoreById(state, run?.storeId));
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const missingStoreId = store ? null : run?.storeId;

  // A run's event names its store, and the next sync brings it.
  useEffect(() => {
    if (missingStoreId) {
      dispatch(requestSync());
    }
  }, [dispatch, missingStoreId]);

  if (!store) {
    return null;
  }
  const hasMap = Boolean(StoreMap) && !hasMapFailed;
  return (
    <Card hasRows>
      {hasMap && (
        <View key={store.id} style={styles.map}>
          <StoreMap
            label={t("goLive.map.storeLabel", { name: store.chainName })}
            center={store}
            zoomLevel={STREET_ZOOM_LEVEL}
            isDark={isDark}
            markerPosition={store}
            marker={<StorePin category={store.category} />}
            onLoadError={() => setHasMapFailed(true)}
          />
          <View style={styles.badge}>
            {run.status === "live" && (
              <Badge tone="amber" icon="navigate" label={t("goLive.map.onTheWay")} />
            )}
            {Boolean(run.arrivedAt) && (
              <Badge
                icon="checkmark"
                label={t("goLive.map.arrived", { time: formatClockTime(run.arrivedAt, language) })}
              />
            )}
          </View>
        </View>
      )}
      <ListRow
        leading={!hasMap && <StoreIcon category={store.category} />}
        title={store.chainName}
        subtitle={formatStoreDetails(store, position)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 168 },
  badge: { position: "absolute", top: SPACING.sm, left: SPACING.sm },
});
