import { useState } from "react";

import useTranslation from "./useTranslation";
import { MAX_NAME_LENGTH } from "../config/limits";
import { trimText, validateLength } from "../utils/text";

/** Returns a TextField's `fieldProps`, and `submitName`, which passes a valid name to `onSubmit`. */
export default function useCircleNameForm(initialName, onSubmit) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = trimText(text);
  const lengthError = validateLength(name, MAX_NAME_LENGTH, t);

  function submitName() {
    setHasSubmitted(true);
    if (name && !lengthError) {
      onSubmit(name);
    }
  }

  const fieldProps = {
    label: t("circles.name.label"),
    placeholder: t("circles.name.placeholder"),
    autoCapitalize: "words",
    enterKeyHint: "done",
    value: text,
    error: hasSubmitted && !name ? t("circles.name.required") : lengthError,
    onChangeText: setText,
    onSubmitEditing: submitName,
  };
  return { name, setText, submitName, fieldProps };
}
