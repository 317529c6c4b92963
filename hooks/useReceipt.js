import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import useUserName from "./useUserName";
import { selectUserId } from "../state/session";
import { selectReceiptEntity, selectReceiptItems } from "../state/settlements/selectors";
import { formatCalendarDay } from "../utils/dates";
import { getCounterpartyId } from "../utils/settlements";

/**
 * Returns everything that a receipt shows for the completed `request`. `settlement` is undefined
 * for a surprise and for the runner's own list, and `run` for a surprise without one.
 */
export default function useReceipt(request) {
  const { language } = useTranslation();
  const userId = useSelector(selectUserId);
  const run = useSelector((state) => selectReceiptEntity(state, "runs", request.runId));
  const settlement = useSelector((state) => selectReceiptEntity(state, "settlements", request.id));
  const items = useSelector((state) => selectReceiptItems(state, request.id));
  const counterpartyId = getCounterpartyId(request, userId);
  const { firstName } = useUserName(counterpartyId);

  return {
    request,
    run,
    settlement,
    items,
    isRunner: request.runnerId === userId,
    counterpartyId,
    counterpartyName: firstName,
    dayLabel: formatCalendarDay(request.completedAt, language),
  };
}
