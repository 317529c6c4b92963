import { shallowEqual, useSelector } from "react-redux";

import ThreadRow from "../components/chat/ThreadRow";
import CardList from "../components/common/CardList";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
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
      <CardList
        rows={threadKeys}
        keyExtractor={(threadKey) => threadKey}
        renderRow={(threadKey) => <ThreadRow threadKey={threadKey} currentTime={currentTime} />}
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyView
              emoji=":open-mailbox-with-raised-flag:"
              satellites={[":waving-hand:", ":houses:", ":speech-balloon:"]}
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
