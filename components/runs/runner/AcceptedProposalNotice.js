import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../../contexts/ServicesContext";
import useAnnouncement from "../../../hooks/useAnnouncement";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { updateItem } from "../../../state/runs/mutations";
import { selectRequestById, selectRunItems } from "../../../state/runs/selectors";
import Banner from "../../common/Banner";

/** Shows an accepted replacement until it is checked, since its row may be out of view. */
export default function AcceptedProposalNotice({ runId }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const item = useSelector((state) =>
    selectRunItems(state, runId).find(({ proposalStatus }) => proposalStatus === "accepted"),
  );
  const request = useSelector((state) => selectRequestById(state, item?.requestId));
  const { firstName: name } = useUserName(request?.requesterId);
  const message =
    item && t("shopping.acceptedProposal", { name, proposal: item.proposalText, text: item.text });

  useAnnouncement(message);

  function handleCheck() {
    system.playTapHaptic();
    dispatch(updateItem({ id: item.id, checked: true }));
  }

  if (!item) {
    return null;
  }
  return (
    <Banner
      tone="green"
      icon="swap-horizontal"
      message={message}
      actionLabel={t("items.status.checked")}
      onAction={handleCheck}
    />
  );
}
