import { useDispatch, useSelector } from "react-redux";

import IdentityFields, { IDENTITY_FIELD_NAMES } from "../components/account/IdentityFields";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import ThemedText from "../components/common/ThemedText";
import LanguageSwitch from "../components/onboarding/LanguageSwitch";
import StepIntro from "../components/onboarding/StepIntro";
import useAsyncAction from "../hooks/useAsyncAction";
import useProfileForm from "../hooks/useProfileForm";
import useTranslation from "../hooks/useTranslation";
import { signOut } from "../state/account/thunks";
import { selectProfile } from "../state/users";

export default function ProfileSetupScreen() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const email = useSelector((state) => selectProfile(state)?.email);
  const form = useProfileForm(IDENTITY_FIELD_NAMES);
  const signOutAction = useAsyncAction(() => dispatch(signOut()));

  return (
    <Screen
      section="home"
      title={t("onboarding.setup.title")}
      subtitle={email}
      leadingButton="none"
      footer={<PillButton label={t("common.continue")} onPress={form.saveForm} />}
    >
      <StepIntro emoji=":house-with-garden:" message={t("onboarding.setup.intro")} />
      <IdentityFields form={form} />
      <ThemedText variant="labelBold">{t("account.language")}</ThemedText>
      <LanguageSwitch />
      <PillButton
        isCompact
        variant="plain"
        label={t("onboarding.setup.changeEmail")}
        isLoading={signOutAction.isRunning}
        onPress={signOutAction.runAction}
      />
    </Screen>
  );
}
