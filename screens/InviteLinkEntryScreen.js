import { useState } from "react";
import { useDispatch } from "react-redux";

import EmptyView from "../components/common/EmptyView";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import { useServices } from "../contexts/ServicesContext";
import useTranslation from "../hooks/useTranslation";
import { inviteLinkOpened } from "../state/circles/inviteLink";
import { parseInviteToken } from "../utils/inviteLinks";

export default function InviteLinkEntryScreen({ navigation }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [shouldValidate, setShouldValidate] = useState(false);
  const token = parseInviteToken(text);

  async function handlePaste() {
    setText(await system.readClipboardText());
    setShouldValidate(true);
  }

  function handleSubmit() {
    setShouldValidate(true);
    if (token) {
      navigation.popTo("MainTabs");
      dispatch(inviteLinkOpened(token));
    }
  }

  return (
    <Screen
      section="circles"
      title={t("invites.entry.title")}
      footer={<PillButton label={t("common.continue")} onPress={handleSubmit} />}
    >
      <TextField
        label={t("invites.entry.label")}
        placeholder={t("invites.entry.placeholder")}
        hint={t("invites.entry.hint")}
        error={shouldValidate && !token && t("invites.entry.invalid")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        trailing={
          <PillButton
            isCompact
            variant="plain"
            label={t("invites.entry.paste")}
            onPress={handlePaste}
          />
        }
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <EmptyView
        emoji=":love-letter:"
        satellites={[":house-with-garden:", ":link:", ":camera:"]}
        illustrationSize={180}
        title={t("invites.entry.qrTitle")}
        message={t("invites.entry.qrMessage")}
      />
    </Screen>
  );
}
