import { useSelector } from "react-redux";

import CardList from "../components/common/CardList";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import BalanceReceiptRow from "../components/settlements/BalanceReceiptRow";
import BalanceSummary from "../components/settlements/BalanceSummary";
import PaymentActions from "../components/settlements/PaymentActions";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectBalance } from "../state/settlements/selectors";

export default function BalanceScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { displayName, firstName } = useUserName(userId);
  const balance = useSelector((state) => selectBalance(state, userId));

  return (
    <Screen
      section="receipts"
      title={t("receipts.balance.title")}
      subtitle={displayName}
      isScrollable={!balance}
      footer={
        balance ? (
          <PaymentActions settlements={balance.settlements} />
        ) : (
          <PillButton label={t("common.done")} onPress={() => navigation.goBack()} />
        )
      }
    >
      {balance ? (
        <CardList
          rows={balance.settlements}
          ListHeaderComponent={<BalanceSummary balance={balance} />}
          renderRow={(settlement) => <BalanceReceiptRow settlement={settlement} />}
        />
      ) : (
        <FirstSyncGate>
          <EmptyView
            emoji=":handshake:"
            satellites={[":sparkles:", ":party-popper:", ":sparkling-heart:"]}
            title={t("receipts.balance.settledTitle")}
            message={t("receipts.balance.settledMessage", { name: firstName })}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}
