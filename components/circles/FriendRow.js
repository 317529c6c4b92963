import { memo } from "react";
import { useSelector } from "react-redux";

import UserRow from "./UserRow";
import { selectSharedCircleNames } from "../../state/circles/selectors";

function FriendRow({ userId, ...rowProps }) {
  const circleNames = useSelector((state) => selectSharedCircleNames(state, userId));
  return <UserRow {...rowProps} userId={userId} subtitle={circleNames} />;
}

export default memo(FriendRow);
