import { StyleSheet, View } from "react-native";

import { MAX_ETA_MINUTES, MIN_ETA_MINUTES } from "../../config/limits";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { buildEta, ETA_PRESET_MINUTES } from "../../utils/runDraft";
import ChipGroup from "../common/ChipGroup";
import TextField from "../common/TextField";
import ThemedText from "../common/ThemedText";

const CUSTOM_OPTION = "custom";

export default function EtaField({ eta, isInvalid, onChange }) {
  const { t } = useTranslation();
  const rangeHint = t("goLive.eta.range", { min: MIN_ETA_MINUTES, max: MAX_ETA_MINUTES });
  const options = [
    ...ETA_PRESET_MINUTES.map((minutes) => ({
      value: minutes,
      label: t("goLive.eta.preset", { minutes }),
    })),
    { value: CUSTOM_OPTION, label: t("goLive.eta.custom") },
  ];

  function handleOptionChange(option) {
    onChange(option === CUSTOM_OPTION ? { text: "", isCustom: true } : buildEta(option));
  }

  return (
    <View style={styles.field}>
      <ThemedText variant="label" color="secondaryText">
        {t("goLive.eta.label")}
      </ThemedText>
      <ChipGroup
        label={t("goLive.eta.label")}
        options={options}
        value={eta.isCustom ? CUSTOM_OPTION : Number(eta.text)}
        onChange={handleOptionChange}
      />
      {eta.isCustom && (
        <TextField
          label={t("goLive.eta.minutes")}
          value={eta.text}
          onChangeText={(text) => onChange({ text, isCustom: true })}
          autoFocus={!eta.text}
          inputMode="numeric"
          enterKeyHint="done"
          inputAccessoryViewButtonLabel={t("common.done")}
          hint={rangeHint}
          error={isInvalid && rangeHint}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
