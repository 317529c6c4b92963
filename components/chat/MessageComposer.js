import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { MAX_MESSAGE_LENGTH } from "../../config/limits";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import useTranslation from "../../hooks/useTranslation";
import { messageDraftChanged, selectMessageDraft, sendMessageDraft } from "../../state/chat/drafts";
import { countCharacters } from "../../utils/text";
import Icon from "../common/Icon";
import TextField from "../common/TextField";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

const COUNTER_THRESHOLD = 100;
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 28;
const SEND_BUTTON_SIZE = 52;

export default function MessageComposer({ threadKey, onSend }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const draft = useSelector((state) => selectMessageDraft(state, threadKey));
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(draft.trim());
  const isTooLong = remainingCount < 0;
  const canSend = Boolean(draft.trim()) && !isTooLong;
  const singleLineStyle = {
    maxHeight: LINE_HEIGHT * fontScale + VERTICAL_PADDING,
    paddingBottom: 0,
  };

  useAnnouncement(isTooLong && t("common.tooLong", { limit: MAX_MESSAGE_LENGTH }));

  function handleSend() {
    dispatch(sendMessageDraft(threadKey));
    onSend();
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && (
        <ThemedText
          role={isTooLong ? "alert" : undefined}
          variant="caption"
          color={isTooLong ? "danger" : "secondaryText"}
        >
          {isTooLong
            ? t("chat.composer.tooLong", { count: -remainingCount, limit: MAX_MESSAGE_LENGTH })
            : t("chat.composer.remaining", { count: remainingCount })}
        </ThemedText>
      )}
      <View style={styles.row}>
        <TextField
          multiline
          isLabelHidden
          label={t("chat.composer.label")}
          placeholder={t("chat.composer.placeholder")}
          value={draft}
          onChangeText={(text) => dispatch(messageDraftChanged({ threadKey, text }))}
          style={styles.field}
          inputStyle={draft ? styles.growingInput : singleLineStyle}
        />
        <Touchable
          aria-label={t("chat.composer.send")}
          disabled={!canSend}
          disabledStyle={null}
          onPress={handleSend}
          style={[styles.sendButton, { backgroundColor: canSend ? colors.primary : colors.border }]}
        >
          <Icon name="arrow-up" size={24} color={canSend ? "onPrimary" : "secondaryText"} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  field: { flex: 1 },
  growingInput: { maxHeight: 140 },
  sendButton: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
