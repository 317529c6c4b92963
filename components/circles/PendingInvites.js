import { useSelector } from "react-redux";

import PendingInviteCard from "./PendingInviteCard";
import { selectPendingInvites } from "../../state/circles/selectors";

/** The invites that were sent to the user's verified phone number. */
export default function PendingInvites({ cardStyle }) {
  const invites = useSelector(selectPendingInvites);
  return invites.map((invite) => (
    <PendingInviteCard key={invite.id} invite={invite} style={cardStyle} />
  ));
}
