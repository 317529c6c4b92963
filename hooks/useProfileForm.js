import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from "../config/limits";
import { updateProfile } from "../state/account/mutations";
import { selectProfile } from "../state/users";
import { formatZelleHandle, parseVenmoHandle, parseZelleHandle } from "../utils/accountFields";
import { countCharacters, trimText } from "../utils/text";

function createTextRule(limit) {
  return {
    parseText: (text) => (countCharacters(text) <= limit ? text : null),
    formatValue: (value) => value,
    getError: (t) => t("common.tooLong", { limit }),
  };
}

// `parseText` receives trimmed, non-empty text, and returns null if it is invalid.
const FIELD_RULES = {
  displayName: { ...createTextRule(MAX_NAME_LENGTH), requiredKey: "account.details.nameRequired" },
  address: createTextRule(MAX_ADDRESS_LENGTH),
  venmoHandle: {
    parseText: parseVenmoHandle,
    formatValue: (handle) => `@${handle}`,
    getError: (t) => t("account.payments.venmoInvalid"),
  },
  zelleHandle: {
    parseText: parseZelleHandle,
    formatValue: formatZelleHandle,
    getError: (t) => t("account.payments.zelleInvalid"),
  },
};

function parseField(rule, text, t) {
  if (!text) {
    return { value: null, error: rule.requiredKey && t(rule.requiredKey) };
  }
  const value = rule.parseText(text);
  return { value, error: value === null ? rule.getError(t) : undefined };
}

/** Edits the profile fields `fieldNames`. Errors appear after the first attempt to save. */
export default function useProfileForm(fieldNames, onSaved) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const [editedTexts, setEditedTexts] = useState({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const notifySaved = useEffectEvent(() => onSaved?.());

  // After the render in which `hasChanges` is false, so that a DiscardGuard lets the screen close.
  useEffect(() => {
    if (isSaved) {
      notifySaved();
    }
  }, [isSaved]);

  function readField(name) {
    const rule = FIELD_RULES[name];
    const savedText = profile?.[name] ? rule.formatValue(profile[name]) : "";
    const text = editedTexts[name] ?? savedText;
    return { name, text, isChanged: text !== savedText, ...parseField(rule, trimText(text), t) };
  }

  const fields = fieldNames.map(readField);
  const changedFields = fields.filter(({ isChanged }) => isChanged);

  function getFieldProps(name) {
    const { text, error } = readField(name);
    return {
      value: text,
      error: showsErrors ? error : undefined,
      onChangeText: (newText) => setEditedTexts((texts) => ({ ...texts, [name]: newText })),
    };
  }

  function saveForm() {
    setShowsErrors(true);
    if (fields.some(({ error }) => error)) {
      return;
    }
    if (changedFields.length > 0) {
      const changes = changedFields.map(({ name, value }) => [name, value]);
      dispatch(updateProfile(Object.fromEntries(changes)));
    }
    setEditedTexts({});
    setIsSaved(true);
  }

  return { getFieldProps, saveForm, hasChanges: changedFields.length > 0 };
}
