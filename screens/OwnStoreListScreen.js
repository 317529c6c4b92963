import { useSelector } from "react-redux";

import Card from "../components/common/Card";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import ListRow from "../components/common/ListRow";
import PendingSyncIcon from "../components/common/PendingSyncIcon";
import Screen from "../components/common/Screen";
import StepIntro from "../components/onboarding/StepIntro";
import StoreIcon from "../components/stores/StoreIcon";
import useCurrentPosition from "../hooks/useCurrentPosition";
import useTranslation from "../hooks/useTranslation";
import { selectOwnStores } from "../state/stores/selectors";
import { formatStoreDetails } from "../utils/storeChoices";

export default function OwnStoreListScreen({ navigation }) {
  const { t } = useTranslation();
  const { position } = useCurrentPosition();
  const stores = useSelector(selectOwnStores);

  return (
    <Screen
      section="profile"
      title={t("stores.title")}
      subtitle={t("stores.subtitle")}
      isRefreshable
    >
      {stores.length === 0 ? (
        <FirstSyncGate>
          <EmptyView
            emoji=":convenience-store:"
            satellites={[":shopping-bags:", ":hot-beverage:", ":cupcake:"]}
            title={t("stores.emptyTitle")}
            message={t("stores.emptyMessage")}
          />
        </FirstSyncGate>
      ) : (
        <>
          <StepIntro emoji=":convenience-store:" message={t("stores.hint")} />
          <Card hasRows>
            {stores.map((store) => (
              <ListRow
                key={store.id}
                leading={<StoreIcon category={store.category} />}
                title={store.chainName}
                subtitle={formatStoreDetails(store, position)}
                trailing={store.pendingSync && <PendingSyncIcon />}
                onPress={() => navigation.navigate("StoreEditor", { store })}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
