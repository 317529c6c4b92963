import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import MemberRow from "./MemberRow";
import UserList from "./UserList";
import { deleteMembership } from "../../api/circles";
import useSheetTarget from "../../hooks/useSheetTarget";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectIsCircleOwner, selectMemberIds } from "../../state/circles/selectors";
import ApiConfirmSheet from "../common/ApiConfirmSheet";
import Banner from "../common/Banner";
import Card from "../common/Card";
import EmptyView from "../common/EmptyView";
import ListRow from "../common/ListRow";
import SectionHeading from "../common/SectionHeading";
import Tile from "../common/Tile";

export default function MemberList({ circle }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const memberIds = useSelector((state) => selectMemberIds(state, circle.id));
  const isOwner = useSelector((state) => selectIsCircleOwner(state, circle.id));
  const { firstName: ownerName } = useUserName(circle.ownerId);
  const { target: member, openSheet, sheetProps } = useSheetTarget();

  const header = (
    <>
      {isOwner ? (
        <Card hasRows>
          <ListRow
            leading={<Tile icon="settings-outline" />}
            title={t("circles.settings.title")}
            onPress={() => navigation.navigate("CircleSettings", { circleId: circle.id })}
          />
        </Card>
      ) : (
        <Banner
          tone="accent"
          icon="person-add-outline"
          message={t("circles.members.askOwner", { name: ownerName })}
        />
      )}
      <SectionHeading title={t("circles.members.title")} />
    </>
  );

  return (
    <>
      <UserList
        userIds={memberIds}
        header={header}
        footer={
          memberIds.length === 1 && (
            <EmptyView
              emoji=":love-letter:"
              satellites={[":old-woman-medium:", ":man-beard-light:", ":girl-medium-light:"]}
              illustrationSize={168}
              title={t("circles.members.emptyTitle")}
              message={t("circles.members.emptyMessage")}
            />
          )
        }
        renderRow={(userId) => (
          <MemberRow userId={userId} ownerId={circle.ownerId} onRemove={openSheet} />
        )}
      />
      {member && (
        <ApiConfirmSheet
          {...sheetProps}
          isDestructive
          emoji=":door:"
          title={t("circles.remove.title", { name: member.displayName })}
          message={t("circles.remove.message")}
          confirmLabel={t("circles.remove.confirm")}
          request={deleteMembership(circle.id, member.userId)}
        />
      )}
    </>
  );
}
