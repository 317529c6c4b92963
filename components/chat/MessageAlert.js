import { useNavigation } from "@react-navigation/native";

import useThreadTitle from "../../hooks/useThreadTitle";
import useUserName from "../../hooks/useUserName";
import { getThreadKey } from "../../utils/messages";
import SlideInBanner from "../common/SlideInBanner";
import UserAvatar from "../common/UserAvatar";

export default function MessageAlert({ message, onDismiss }) {
  const { threadType, threadId, senderId, body } = message;
  const navigation = useNavigation();
  const threadTitle = useThreadTitle(getThreadKey(message));
  const { firstName } = useUserName(senderId);

  function handlePress() {
    onDismiss();
    navigation.navigate("MessageThread", { threadType, threadId });
  }

  return (
    <SlideInBanner
      leading={<UserAvatar userId={senderId} />}
      title={threadType === "direct" ? threadTitle : `${firstName} · ${threadTitle}`}
      body={body}
      onPress={handlePress}
      onDismiss={onDismiss}
    />
  );
}
