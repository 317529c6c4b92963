import { useDispatch } from "react-redux";

import Screen from "../components/common/Screen";
import ThemedText from "../components/common/ThemedText";
import CodeForm from "../components/onboarding/CodeForm";
import StepIntro from "../components/onboarding/StepIntro";
import useTranslation from "../hooks/useTranslation";
import { requestSignInCode, signInWithCode } from "../state/account/thunks";

export default function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const { t } = useTranslation();

  return (
    <Screen section="home" title={t("onboarding.email.codeTitle")}>
      <StepIntro
        emoji=":open-mailbox-with-raised-flag:"
        message={t("onboarding.code.sentTo")}
        recipient={email}
      />
      <CodeForm
        onSubmit={(code) => dispatch(signInWithCode(email, code))}
        onResend={() => dispatch(requestSignInCode(email))}
      />
      <ThemedText variant="caption" color="secondaryText" align="center">
        {t("onboarding.email.codeHint")}
      </ThemedText>
    </Screen>
  );
}
