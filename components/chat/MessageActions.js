import { useSelector } from "react-redux";

import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectUserId } from "../../state/session";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Sheet from "../common/Sheet";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";
import ReportSheet from "../moderation/ReportSheet";

/** `selection` is `{message, sheet}`, where `sheet` is "actions", "report", or null when closed. */
export default function MessageActions({ selection: { message, sheet }, onChange }) {
  const { system } = useServices();
  const { t } = useTranslation();
  const isOwn = useSelector(selectUserId) === message.senderId;
  const { displayName } = useUserName(message.senderId);

  function handleClose() {
    onChange({ message, sheet: null });
  }

  function handleCopy() {
    system.copyText(message.body);
    system.playSuccessHaptic();
    handleClose();
  }

  return (
    <>
      <Sheet
        isVisible={sheet === "actions"}
        title={isOwn ? t("chat.actions.ownTitle") : displayName}
        onClose={handleClose}
      >
        <ThemedText color="secondaryText" numberOfLines={4}>
          {message.body}
        </ThemedText>
        <Card hasRows>
          <ListRow
            leading={<Tile icon="copy-outline" />}
            title={t("chat.actions.copy")}
            trailing={null}
            onPress={handleCopy}
          />
          {!isOwn && (
            <ListRow
              leading={<Tile icon="flag-outline" tone="red" />}
              title={t("chat.actions.report")}
              titleColor="danger"
              onPress={() => onChange({ message, sheet: "report" })}
            />
          )}
        </Card>
      </Sheet>
      <ReportSheet
        key={message.id}
        isVisible={sheet === "report"}
        userId={message.senderId}
        messageId={message.id}
        onClose={handleClose}
      />
    </>
  );
}
