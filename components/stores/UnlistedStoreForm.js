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
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

/** Takes a store by name. Placing it on the map also saves it for the user and their friends. */
export default function UnlistedStoreForm({ name, position, onNameChange, onSubmit, onCancel }) {
  const dispatch = useDispatch();
  const { StoreMap, system } = useServices();
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [storePosition, setStorePosition] = useState(null);
  const lengthError = validateLength(name, MAX_STORE_NAME_LENGTH, t);
  const isNameValid = Boolean(name.trim()) && !lengthError;

  useHardwareBack(true, onCancel);

  function handleOpenPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSaveStore() {
    const fields = { id: system.createId(), chainName: resolveChainName(name), ...storePosition };
    dispatch(createStore(fields));
    onSubmit(buildBranchChoice(buildUserStore(fields)));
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
      {StoreMap && (
        <PillButton
          isCompact
          variant="secondary"
          icon="map-outline"
          label={t("goLive.unlisted.openMap")}
          disabled={!isNameValid}
          onPress={handleOpenPicker}
        />
      )}
      <PillButton
        isCompact
        label={t("goLive.unlisted.useName")}
        disabled={!isNameValid}
        onPress={() => onSubmit(buildNameChoice(resolveChainName(name)))}
      />
      <PillButton isCompact variant="plain" label={t("goLive.unlisted.back")} onPress={onCancel} />
      <Sheet
        isVisible={isPickerOpen}
        title={t("goLive.unlisted.openMap")}
        onClose={() => setIsPickerOpen(false)}
        footer={
          <PillButton
            label={t("goLive.unlisted.save")}
            disabled={!storePosition}
            onPress={handleSaveStore}
          />
        }
      >
        <PositionPicker
          devicePosition={position}
          value={storePosition}
          onChange={setStorePosition}
        />
      </Sheet>
    </Card>
  );
}
