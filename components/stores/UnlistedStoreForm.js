import { useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";

import PositionPicker from "./PositionPicker";
import { MAX_STORE_NAME_LENGTH } from "../../config/limits";
import { useServices } from "../../contexts/ServicesContext";
import useHardwareBack from "../../hooks/useHardwareBack";
import useTranslation from "../../hooks/useTranslation";
import { buildUserStore, createStore } from "../../state/stores/mutations";
import { buildBranchChoice, buildNameChoice, resolveChainName } from "../../utils/storeChoices";
import { validateLength } from "../../utils/text";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import TextField from "../common/TextField";

/** Takes a store by name. Placing it on the map also saves it for the user and their friends. */
export default function UnlistedStoreForm({ name, position, onNameChange, onSubmit, onCancel }) {
  const dispatch = useDispatch();
  const { StoreMap, system } = useServices();
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [storePosition, setStorePosition] = useState(null);
  const lengthError = validateLength(name, MAX_STORE_NAME_LENGTH, t);

  useHardwareBack(true, onCancel);

  function handleOpenPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSubmit() {
    const chainName = resolveChainName(name);
    if (storePosition) {
      const fields = { id: system.createId(), chainName, ...storePosition };
      dispatch(createStore(fields));
      onSubmit(buildBranchChoice(buildUserStore(fields)));
    } else {
      onSubmit(buildNameChoice(chainName));
    }
  }

  return (
    <Card>
      <TextField
        label={t("goLive.unlisted.name")}
        value={name}
        onChangeText={onNameChange}
        autoFocus={!name}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="done"
        error={lengthError}
      />
      {isPickerOpen && (
        <PositionPicker
          devicePosition={position}
          value={storePosition}
          onChange={setStorePosition}
        />
      )}
      {!isPickerOpen && StoreMap && (
        <PillButton
          isCompact
          variant="secondary"
          icon="map-outline"
          label={t("goLive.unlisted.openMap")}
          onPress={handleOpenPicker}
        />
      )}
      <PillButton
        isCompact
        label={t(storePosition ? "goLive.unlisted.save" : "goLive.unlisted.useName")}
        disabled={!name.trim() || Boolean(lengthError)}
        onPress={handleSubmit}
      />
      <PillButton isCompact variant="plain" label={t("goLive.unlisted.back")} onPress={onCancel} />
    </Card>
  );
}
