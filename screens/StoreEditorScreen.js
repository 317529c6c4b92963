import { useState } from "react";
import { useDispatch } from "react-redux";

import Card from "../components/common/Card";
import ConfirmSheet from "../components/common/ConfirmSheet";
import DiscardGuard from "../components/common/DiscardGuard";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import PositionPicker from "../components/stores/PositionPicker";
import { MAX_STORE_NAME_LENGTH } from "../config/limits";
import useConfirmation from "../hooks/useConfirmation";
import useTranslation from "../hooks/useTranslation";
import { removeStore, updateStore } from "../state/stores/mutations";
import { resolveChainName } from "../utils/storeChoices";
import { validateLength } from "../utils/text";

/** Renames, moves or removes a store that the user created. */
export default function StoreEditorScreen({ navigation, route }) {
  const { store } = route.params;
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const [name, setName] = useState(store.chainName);
  const [position, setPosition] = useState(null);
  const { requestConfirmation, sheetProps } = useConfirmation(handleRemove);
  const isRenamed = name.trim() !== store.chainName;
  const hasChanges = isRenamed || Boolean(position);
  const lengthError = validateLength(name, MAX_STORE_NAME_LENGTH, t);

  function handleSave() {
    if (navigation.isFocused()) {
      const nameChange = isRenamed && { chainName: resolveChainName(name) };
      dispatch(updateStore({ id: store.id, ...nameChange, ...position }));
      navigation.popTo("OwnStoreList");
    }
  }

  function handleRemove() {
    dispatch(removeStore({ id: store.id }));
    navigation.popTo("OwnStoreList");
  }

  return (
    <Screen
      section="profile"
      title={t("stores.editor.title")}
      subtitle={store.chainName}
      headerAction={
        <IconButton
          icon="trash-outline"
          color="onSolid"
          label={t("stores.editor.remove")}
          onPress={requestConfirmation}
        />
      }
      footer={
        <PillButton
          label={t("common.save")}
          disabled={!hasChanges || !name.trim() || Boolean(lengthError)}
          onPress={handleSave}
        />
      }
    >
      <TextField
        label={t("goLive.unlisted.name")}
        value={name}
        onChangeText={setName}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="done"
        error={lengthError}
      />
      <Card>
        <PositionPicker savedPosition={store} value={position} onChange={setPosition} />
      </Card>
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={t("stores.editor.removeTitle", { name: store.chainName })}
        message={t("stores.editor.removeMessage")}
        confirmLabel={t("stores.editor.removeConfirm")}
      />
      <DiscardGuard hasUnsavedText={hasChanges} />
    </Screen>
  );
}
