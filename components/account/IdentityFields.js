import { useRef } from "react";

import useTranslation from "../../hooks/useTranslation";
import TextField from "../common/TextField";

export const IDENTITY_FIELD_NAMES = ["displayName", "address"];

/** `form` is the result of `useProfileForm(IDENTITY_FIELD_NAMES)`. */
export default function IdentityFields({ form }) {
  const { t } = useTranslation();
  const addressRef = useRef(null);

  return (
    <>
      <TextField
        {...form.getFieldProps("displayName")}
        icon="person-outline"
        label={t("account.details.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current.focus()}
      />
      <TextField
        {...form.getFieldProps("address")}
        ref={addressRef}
        icon="home-outline"
        label={t("account.details.address")}
        placeholder={t("account.details.addressPlaceholder")}
        hint={t("account.details.addressHint")}
        autoComplete="street-address"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.saveForm}
      />
    </>
  );
}
