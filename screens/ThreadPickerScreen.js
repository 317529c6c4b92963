import { useState } from "react";
import { useSelector } from "react-redux";

import FriendRow from "../components/circles/FriendRow";
import CardList from "../components/common/CardList";
import EmptyView from "../components/common/EmptyView";
import ListRow from "../components/common/ListRow";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import Tile from "../components/common/Tile";
import useTranslation from "../hooks/useTranslation";
import { selectCircles, selectFriends } from "../state/circles/selectors";
import { getThreadKey } from "../utils/messages";
import { normalizeForMatching } from "../utils/text";

export default function ThreadPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const circles = useSelector(selectCircles);
  const friends = useSelector(selectFriends);
  const [query, setQuery] = useState("");
  const hasCircles = circles.length > 0;

  const options = [
    ...circles.map(({ id, name }) => ({ threadType: "circle", threadId: id, name })),
    ...friends.map((user) => ({ threadType: "direct", threadId: user.id, name: user.displayName })),
  ].filter(({ name }) => normalizeForMatching(name).includes(normalizeForMatching(query)));

  function renderOption({ name, ...thread }) {
    const openThread = () => navigation.replace("MessageThread", thread);
    if (thread.threadType === "direct") {
      return <FriendRow userId={thread.threadId} onPress={openThread} />;
    }
    return (
      <ListRow
        leading={<Tile emoji=":houses:" />}
        title={name}
        subtitle={t("chat.subtitle.circle")}
        onPress={openThread}
      />
    );
  }

  return (
    <Screen
      section="circles"
      title={t("chat.picker.title")}
      isScrollable={false}
      toolbar={
        hasCircles && (
          <TextField
            isLabelHidden
            icon="search"
            label={t("chat.picker.search")}
            placeholder={t("chat.picker.search")}
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <CardList
        rows={options}
        keyExtractor={getThreadKey}
        renderRow={renderOption}
        ListEmptyComponent={
          <EmptyView
            emoji=":magnifying-glass-tilted-left:"
            satellites={[":speech-balloon:", ":old-woman-medium:", ":man-beard-light:"]}
            illustrationSize={168}
            title={t(hasCircles ? "chat.picker.noMatchTitle" : "chat.picker.emptyTitle")}
            message={t("chat.picker.emptyMessage")}
          >
            {!hasCircles && (
              <PillButton
                icon="people"
                label={t("chat.picker.startCircle")}
                onPress={() => navigation.replace("CircleCreation")}
              />
            )}
          </EmptyView>
        }
      />
    </Screen>
  );
}
