import { memo } from "react";
import { useSelector } from "react-redux";

import PersonRow from "./PersonRow";
import { selectSharedCircleNames } from "../../state/circles/selectors";

function FriendRow({ userId }) {
  const circleNames = useSelector((state) => selectSharedCircleNames(state, userId));
  return <PersonRow userId={userId} subtitle={circleNames} />;
}

export default memo(FriendRow);
