import { useDispatch, useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectIsFriend } from "../../state/circles/selectors";
import { disableOnMe, enableOnMe } from "../../state/settlements/mutations";
import { selectIsOnMe } from "../../state/settlements/selectors";
import Card from "../common/Card";
import SwitchRow from "../common/SwitchRow";
import Tile from "../common/Tile";

export default function OnMeSwitch({ userId }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { firstName } = useUserName(userId);
  const isFriend = useSelector((state) => selectIsFriend(state, userId));
  const isOnMe = useSelector((state) => selectIsOnMe(state, userId));

  function handleChange(isEnabled) {
    const payload = { receiverId: userId };
    dispatch(isEnabled ? enableOnMe(payload) : disableOnMe(payload));
  }

  if (!isFriend) {
    return null;
  }
  return (
    <Card hasRows>
      <SwitchRow
        leading={<Tile emoji=":purple-heart:" tone="purple" />}
        title={t("settlements.onMe.title")}
        subtitle={t("settlements.onMe.subtitle", { name: firstName })}
        value={isOnMe}
        onValueChange={handleChange}
      />
    </Card>
  );
}
