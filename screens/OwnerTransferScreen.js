import { useSelector } from "react-redux";

import { putCircleOwner } from "../api/circles";
import UserList from "../components/circles/UserList";
import UserRow from "../components/circles/UserRow";
import ApiConfirmSheet from "../components/common/ApiConfirmSheet";
import Screen from "../components/common/Screen";
import UnavailableScreen from "../components/common/UnavailableScreen";
import StepIntro from "../components/onboarding/StepIntro";
import useSheetTarget from "../hooks/useSheetTarget";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectCircleById, selectMemberIds } from "../state/circles/selectors";

export default function OwnerTransferScreen({ navigation, route }) {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const circle = useSelector((state) => selectCircleById(state, circleId));
  const memberIds = useSelector((state) => selectMemberIds(state, circleId));
  const { target: newOwnerId, openSheet, sheetProps } = useSheetTarget();
  const { displayName } = useUserName(newOwnerId);

  if (!circle) {
    return <UnavailableScreen entityName="circle" />;
  }

  return (
    <Screen
      section="circles"
      title={t("circles.transfer.action")}
      subtitle={circle.name}
      isScrollable={false}
    >
      <UserList
        userIds={memberIds.filter((userId) => userId !== circle.ownerId)}
        header={<StepIntro emoji=":key:" message={t("circles.transfer.hint")} />}
        renderRow={(userId) => <UserRow userId={userId} onPress={() => openSheet(userId)} />}
      />
      <ApiConfirmSheet
        {...sheetProps}
        emoji=":key:"
        title={t("circles.transfer.title", { name: displayName })}
        message={t("circles.transfer.message")}
        confirmLabel={t("circles.transfer.confirm")}
        request={putCircleOwner(circleId, { userId: newOwnerId })}
        onSuccess={() => navigation.popTo("Circle", { circleId, tab: "members" })}
      />
    </Screen>
  );
}
