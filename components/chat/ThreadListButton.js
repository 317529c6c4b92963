import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectHasUnreadMessages } from "../../state/chat/selectors";
import IconButton from "../common/IconButton";

/** The header action that opens the inbox. */
export default function ThreadListButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const hasUnreadMessages = useSelector(selectHasUnreadMessages);
  const name = t("chat.inbox.title");

  return (
    <IconButton
      icon="chatbubbles-outline"
      label={hasUnreadMessages ? t("common.tabs.unread", { name }) : name}
      color="onSolid"
      hasIndicator={hasUnreadMessages}
      onPress={() => navigation.navigate("ThreadList")}
    />
  );
}
