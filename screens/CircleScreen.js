import { useSelector } from "react-redux";

import CircleBoard from "../components/board/CircleBoard";
import ThreadView from "../components/chat/ThreadView";
import MemberList from "../components/circles/MemberList";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SegmentedControl from "../components/common/SegmentedControl";
import UnavailableScreen from "../components/common/UnavailableScreen";
import CircleFavourites from "../components/favourites/CircleFavourites";
import useChatTabOption from "../hooks/useChatTabOption";
import useTranslation from "../hooks/useTranslation";
import { selectCircleById, selectIsCircleOwner, selectMemberIds } from "../state/circles/selectors";

export default function CircleScreen({ navigation, route }) {
  const { circleId, tab = "board" } = route.params;
  const { t } = useTranslation();
  const circle = useSelector((state) => selectCircleById(state, circleId));
  const isOwner = useSelector((state) => selectIsCircleOwner(state, circleId));
  const memberCount = useSelector((state) => selectMemberIds(state, circleId).length);
  const chatTabOption = useChatTabOption("circle", circleId);

  if (!circle) {
    return <UnavailableScreen entityName="circle" />;
  }

  const openInvites = () => navigation.navigate("CircleInvite", { circleId });
  const openSettings = () => navigation.navigate("CircleSettings", { circleId });

  const tabOptions = [
    { value: "board", label: t("circles.tabs.board") },
    chatTabOption,
    { value: "members", label: t("circles.tabs.members") },
  ];
  const headerActionProps = isOwner
    ? { icon: "qr-code-outline", label: t("invites.title"), onPress: openInvites }
    : { icon: "settings-outline", label: t("circles.settings.title"), onPress: openSettings };

  return (
    <Screen
      key={circleId}
      section="circles"
      title={circle.name}
      subtitle={t("circles.memberCount", { count: memberCount })}
      isScrollable={false}
      headerAction={<IconButton {...headerActionProps} color="onSolid" />}
      toolbar={
        <SegmentedControl
          options={tabOptions}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
      footer={
        isOwner &&
        tab === "members" && (
          <PillButton icon="person-add" label={t("invites.title")} onPress={openInvites} />
        )
      }
    >
      {tab === "board" && (
        <CircleBoard circleId={circleId} footer={<CircleFavourites circleId={circleId} />} />
      )}
      {tab === "chat" && <ThreadView threadType="circle" threadId={circleId} />}
      {tab === "members" && <MemberList circle={circle} />}
    </Screen>
  );
}
