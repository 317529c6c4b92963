import useCurrentTime from "../../../hooks/useCurrentTime";
import useRunTotals from "../../../hooks/useRunTotals";
import useTranslation from "../../../hooks/useTranslation";
import { formatCents } from "../../../utils/money";
import { formatRunTiming } from "../../../utils/runDescriptions";

/** The header's subtitle text. It is a component so that a new total does not render the screen. */
export default function RunnerSubtitle({ run }) {
  const { t, language } = useTranslation();
  const currentTime = useCurrentTime();
  const { itemCount, checkedCount, totalCents } = useRunTotals(run.id);

  if (itemCount === 0 || run.status === "scheduled" || run.status === "live") {
    return formatRunTiming(run, language, currentTime);
  }
  return t("shopping.cartTotals", { checkedCount, itemCount, total: formatCents(totalCents) });
}
