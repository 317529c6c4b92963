import { useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import ChipGroup from "../components/common/ChipGroup";
import DiscardGuard from "../components/common/DiscardGuard";
import EmptyView from "../components/common/EmptyView";
import ErrorBanner from "../components/common/ErrorBanner";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import { MAX_CIRCLES_PER_USER } from "../config/limits";
import { useServices } from "../contexts/ServicesContext";
import useCircleNameForm from "../hooks/useCircleNameForm";
import useTranslation from "../hooks/useTranslation";
import { createCircle } from "../state/circles/mutations";
import { selectCircles } from "../state/circles/selectors";

const NAME_SUGGESTIONS = ["family", "neighbours", "friends", "church"];

export default function CircleCreationScreen({ navigation }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const isAtLimit = useSelector((state) => selectCircles(state).length >= MAX_CIRCLES_PER_USER);
  const hasCreatedRef = useRef(false);
  const { name, setText, submitName, fieldProps } = useCircleNameForm("", handleCreate);

  function handleCreate(validName) {
    if (isAtLimit || hasCreatedRef.current) {
      return;
    }
    hasCreatedRef.current = true;
    const circleId = system.createId();
    dispatch(createCircle({ id: circleId, name: validName }));
    navigation.replace("Circle", { circleId, tab: "members" });
    navigation.navigate("CircleInvite", { circleId });
  }

  const suggestions = NAME_SUGGESTIONS.map((key) => t(`circles.create.suggestions.${key}`));

  return (
    <Screen
      section="circles"
      title={t("circles.create.title")}
      footer={
        <PillButton label={t("circles.create.confirm")} disabled={isAtLimit} onPress={submitName} />
      }
    >
      <ErrorBanner
        message={isAtLimit && t("circles.errors.tooManyCircles", { limit: MAX_CIRCLES_PER_USER })}
      />
      <TextField {...fieldProps} autoFocus />
      <ChipGroup
        label={t("circles.create.suggestionsLabel")}
        options={suggestions.map((text) => ({ value: text, label: text }))}
        value={name}
        onChange={setText}
      />
      <EmptyView
        emoji=":house-with-garden:"
        satellites={[":shopping-bags:", ":old-woman-medium:", ":woman-red-hair-medium-dark:"]}
        illustrationSize={180}
        title={t("circles.create.privacyTitle")}
        message={t("circles.create.privacyMessage")}
      />
      <DiscardGuard hasUnsavedText={Boolean(name) && !suggestions.includes(name)} />
    </Screen>
  );
}
