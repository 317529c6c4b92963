import { shallowEqual, useSelector } from "react-redux";

import ThreadRow from "../components/chat/ThreadRow";
import CardSegment from "../components/common/CardSegment";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import useCurrentTime from "../hooks/useCurrentTime";
import useTranslation from "../hooks/useTranslation";
import { selectInboxThreadKeys } from "../state/chat/selectors";

export default function ThreadListScreen({ navigation }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const threadKeys = useSelector(selectInboxThreadKeys, shallowEqual);
  const newThreadAction = {
    icon: "create-outline",
    label: t("chat.picker.title"),
    onPress: () => navigation.navigate("ThreadPicker"),
  };

  return (
    <Screen
      section="circles"
      title={t("chat.inbox.title")}
      isScrollable={false}
      headerAction={threadKeys.length > 0 && <IconButton {...newThreadAction} color="onSolid" />}
    >
      <ScreenList
        data={threadKeys}
        keyExtractor={(threadKey) => threadKey}
        renderItem={({ item: threadKey, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === threadKeys.length - 1}>
            <ThreadRow threadKey={threadKey} currentTime={currentTime} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyView
              emoji=":speech-balloon:"
              satellites={[":waving-hand:", ":houses:", ":shopping-cart:"]}
              title={t("chat.inbox.emptyTitle")}
              message={t("chat.inbox.emptyMessage")}
            >
              <PillButton {...newThreadAction} />
            </EmptyView>
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
