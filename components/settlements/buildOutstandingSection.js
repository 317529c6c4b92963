import BalanceRow from "./BalanceRow";
import UnsettledRunRow from "./UnsettledRunRow";

/** Returns the SectionedList section of the user's unsettled runs and open balances. */
export default function buildOutstandingSection({ unsettledRuns, balances }, t) {
  return {
    title: t("receipts.outstanding"),
    rows: [
      ...unsettledRuns.map((run) => <UnsettledRunRow key={run.runId} {...run} />),
      ...balances.map((balance) => <BalanceRow key={balance.userId} balance={balance} />),
    ],
  };
}
