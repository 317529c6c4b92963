import { useSelector } from "react-redux";

import ThreadView from "../components/chat/ThreadView";
import IconButton from "../components/common/IconButton";
import Screen from "../components/common/Screen";
import useThreadTitle from "../hooks/useThreadTitle";
import useTranslation from "../hooks/useTranslation";
import { selectThreadSubject } from "../state/chat/selectors";
import { getThreadKey } from "../utils/messages";

const SUBJECT_LINKS = {
  circle: { icon: "people-outline", routeName: "Circle", parameterName: "circleId" },
  run: { icon: "cart-outline", routeName: "Run", parameterName: "runId" },
  direct: { icon: "person-circle-outline", routeName: "FriendProfile", parameterName: "userId" },
};

export default function MessageThreadScreen({ navigation, route }) {
  const { threadType, threadId } = route.params;
  const threadKey = getThreadKey(route.params);
  const { t } = useTranslation();
  const title = useThreadTitle(threadKey);
  const hasSubject = useSelector((state) => Boolean(selectThreadSubject(state, threadKey)));
  const { icon, routeName, parameterName } = SUBJECT_LINKS[threadType];

  return (
    <Screen
      section="circles"
      title={title}
      subtitle={hasSubject && t(`chat.subtitle.${threadType}`)}
      isScrollable={false}
      headerAction={
        hasSubject && (
          <IconButton
            icon={icon}
            label={t(`chat.openSubject.${threadType}`)}
            color="onSolid"
            onPress={() => navigation.navigate(routeName, { [parameterName]: threadId })}
          />
        )
      }
    >
      <ThreadView key={threadKey} threadType={threadType} threadId={threadId} />
    </Screen>
  );
}
