import BalanceScreen from "../../screens/BalanceScreen";
import PriceEntryScreen from "../../screens/PriceEntryScreen";
import ReceiptScreen from "../../screens/ReceiptScreen";
import SettleScreen from "../../screens/SettleScreen";

export default {
  Balance: { component: BalanceScreen },
  PriceEntry: { component: PriceEntryScreen },
  Receipt: { component: ReceiptScreen },
  Settle: { component: SettleScreen },
};
