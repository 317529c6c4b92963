import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import ErrorBanner from "../components/common/ErrorBanner";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import StepIntro from "../components/onboarding/StepIntro";
import useAsyncAction from "../hooks/useAsyncAction";
import useTranslation from "../hooks/useTranslation";
import { requestSignInCode } from "../state/account/thunks";
import { selectProfile } from "../state/users";
import { parseEmailAddress } from "../utils/accountFields";

export default function EmailEntryScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  // A profile is still cached after its session has expired.
  const cachedEmail = useSelector((state) => selectProfile(state)?.email);
  const [text, setText] = useState(cachedEmail ?? "");
  const [isMalformed, setIsMalformed] = useState(false);

  const codeRequest = useAsyncAction(async () => {
    const email = parseEmailAddress(text);
    setIsMalformed(!email);
    if (email) {
      await dispatch(requestSignInCode(email));
      navigation.navigate("EmailCode", { email });
    }
  });
  const isInvalid = isMalformed || codeRequest.error?.code === "validationFailed";

  function handleChangeText(newText) {
    setText(newText);
    setIsMalformed(false);
    codeRequest.clearError();
  }

  return (
    <Screen
      section="home"
      title={t("onboarding.signIn")}
      footer={
        <PillButton
          label={t("onboarding.email.submit")}
          isLoading={codeRequest.isRunning}
          onPress={codeRequest.runAction}
        />
      }
    >
      <StepIntro emoji=":waving-hand:" message={t("onboarding.email.intro")} />
      <TextField
        autoFocus
        icon="mail-outline"
        label={t("onboarding.email.label")}
        placeholder={t("onboarding.email.placeholder")}
        hint={t("onboarding.email.hint")}
        error={isInvalid && t("onboarding.email.invalid")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={codeRequest.runAction}
      />
      <ErrorBanner message={!isInvalid && codeRequest.errorMessage} />
    </Screen>
  );
}
