import { useRef } from "react";

import DiscardGuard from "../components/common/DiscardGuard";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import StepIntro from "../components/onboarding/StepIntro";
import useProfileForm from "../hooks/useProfileForm";
import useTranslation from "../hooks/useTranslation";

const FIELD_NAMES = ["venmoHandle", "zelleHandle"];
const HANDLE_INPUT_PROPS = { inputMode: "email", autoCapitalize: "none", autoCorrect: false };

export default function PaymentHandlesScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useProfileForm(FIELD_NAMES, navigation.goBack);
  const zelleRef = useRef(null);

  return (
    <Screen
      section="profile"
      title={t("account.payments.title")}
      footer={<PillButton label={t("common.save")} onPress={form.saveForm} />}
    >
      <StepIntro emoji=":money-with-wings:" message={t("account.payments.intro")} />
      <TextField
        {...HANDLE_INPUT_PROPS}
        {...form.getFieldProps("venmoHandle")}
        icon="logo-venmo"
        label={t("account.payments.venmo")}
        placeholder={t("account.payments.venmoPlaceholder")}
        hint={t("account.payments.venmoHint")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => zelleRef.current.focus()}
      />
      <TextField
        {...HANDLE_INPUT_PROPS}
        {...form.getFieldProps("zelleHandle")}
        ref={zelleRef}
        icon="card-outline"
        label={t("account.payments.zelle")}
        hint={t("account.payments.zelleHint")}
        enterKeyHint="done"
        onSubmitEditing={form.saveForm}
      />
      <DiscardGuard hasUnsavedText={form.hasChanges} />
    </Screen>
  );
}
