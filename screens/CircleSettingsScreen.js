import { useDispatch, useSelector } from "react-redux";

import { deleteCircle, deleteMembership } from "../api/circles";
import DestructiveActionRow from "../components/circles/DestructiveActionRow";
import RenameCircleRow from "../components/circles/RenameCircleRow";
import Banner from "../components/common/Banner";
import Card from "../components/common/Card";
import ListRow from "../components/common/ListRow";
import Screen from "../components/common/Screen";
import SwitchRow from "../components/common/SwitchRow";
import Tile from "../components/common/Tile";
import UnavailableScreen from "../components/common/UnavailableScreen";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { setCircleMuted } from "../state/circles/mutations";
import { selectCircleById, selectIsCircleMuted, selectMemberIds } from "../state/circles/selectors";
import { selectUserId } from "../state/session";

export default function CircleSettingsScreen({ navigation, route }) {
  const { circleId } = route.params;
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const circle = useSelector((state) => selectCircleById(state, circleId));
  const isMuted = useSelector((state) => selectIsCircleMuted(state, circleId));
  const memberIds = useSelector((state) => selectMemberIds(state, circleId));
  const successorId = memberIds.find((memberId) => memberId !== userId);
  const { firstName: successorName } = useUserName(successorId);

  if (!circle) {
    return <UnavailableScreen entityName="circle" />;
  }

  const isOwner = circle.ownerId === userId;
  const showCircleList = () => navigation.popTo("MainTabs", { screen: "Circles" });

  return (
    <Screen section="circles" title={t("circles.settings.title")} subtitle={circle.name}>
      <Card hasRows>
        {isOwner && <RenameCircleRow circle={circle} />}
        <SwitchRow
          leading={<Tile icon="notifications-off-outline" />}
          title={t("circles.settings.mute")}
          subtitle={t("circles.settings.muteHint")}
          value={isMuted}
          onValueChange={(muted) => dispatch(setCircleMuted({ circleId, muted }))}
        />
        {isOwner && successorId && (
          <ListRow
            leading={<Tile icon="key-outline" />}
            title={t("circles.transfer.action")}
            onPress={() => navigation.navigate("OwnerTransfer", { circleId })}
          />
        )}
      </Card>
      <Card hasRows>
        {successorId && (
          <DestructiveActionRow
            icon="exit-outline"
            emoji=":door:"
            label={t("circles.leave.action")}
            title={t("circles.leave.title", { circle: circle.name })}
            message={t("circles.leave.message")}
            confirmLabel={t("circles.leave.confirm")}
            request={deleteMembership(circleId, userId)}
            onSuccess={showCircleList}
          >
            {isOwner && (
              <Banner
                icon="key-outline"
                message={t("circles.leave.successor", { name: successorName })}
              />
            )}
          </DestructiveActionRow>
        )}
        {isOwner && (
          <DestructiveActionRow
            icon="trash-outline"
            emoji=":wastebasket:"
            label={t("circles.delete.action")}
            title={t("circles.delete.title", { circle: circle.name })}
            message={t("circles.delete.message")}
            confirmLabel={t("circles.delete.confirm")}
            request={deleteCircle(circleId)}
            onSuccess={showCircleList}
          />
        )}
      </Card>
    </Screen>
  );
}
