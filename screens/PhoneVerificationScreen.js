import { useState } from "react";
import { useDispatch } from "react-redux";

import VerifiedPhoneCard from "../components/account/VerifiedPhoneCard";
import ErrorBanner from "../components/common/ErrorBanner";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import CodeForm from "../components/onboarding/CodeForm";
import StepIntro from "../components/onboarding/StepIntro";
import useAsyncAction from "../hooks/useAsyncAction";
import useHardwareBack from "../hooks/useHardwareBack";
import useTranslation from "../hooks/useTranslation";
import { phoneStepFinished } from "../state/account/signUp";
import { confirmPhoneNumber, requestPhoneCode } from "../state/account/thunks";

const FIELD_ERROR_KEYS = {
  validationFailed: "account.errors.phoneNumberIncomplete",
  phoneNumberIncomplete: "account.errors.phoneNumberIncomplete",
  phoneNumberOutsideUs: "account.errors.phoneNumberOutsideUs",
};

export default function PhoneVerificationScreen({ navigation, route }) {
  const isSignUp = Boolean(route.params?.isSignUp);
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const [phoneNumber, setPhoneNumber] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  useHardwareBack(isCodeSent, () => setIsCodeSent(false));

  async function requestCode() {
    await dispatch(requestPhoneCode(phoneNumber));
    setIsCodeSent(true);
  }

  async function submitCode(code) {
    await dispatch(confirmPhoneNumber(phoneNumber, code));
    if (isSignUp) {
      dispatch(phoneStepFinished());
    } else {
      navigation.goBack();
    }
  }

  const codeRequest = useAsyncAction(requestCode);
  const fieldErrorKey = FIELD_ERROR_KEYS[codeRequest.error?.code];
  const screenProps = {
    section: isSignUp ? "home" : "profile",
    leadingButton: isSignUp ? "none" : "back",
    title: t("account.phone.title"),
  };
  const skipButton = isSignUp && (
    <PillButton
      isCompact
      variant="plain"
      label={t("common.notNow")}
      onPress={() => dispatch(phoneStepFinished())}
    />
  );

  if (isCodeSent) {
    return (
      <Screen {...screenProps} footer={skipButton}>
        <StepIntro
          emoji=":mobile-phone-with-arrow:"
          message={t("onboarding.code.sentTo")}
          recipient={phoneNumber.trim()}
        />
        <CodeForm onSubmit={submitCode} onResend={requestCode} />
        <PillButton
          isCompact
          variant="plain"
          label={t("account.phone.changeNumber")}
          onPress={() => setIsCodeSent(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <PillButton
            label={t("account.phone.submit")}
            isLoading={codeRequest.isRunning}
            onPress={codeRequest.runAction}
          />
          {skipButton}
        </>
      }
    >
      <StepIntro emoji=":mobile-phone:" message={t("account.phone.intro")} />
      <VerifiedPhoneCard />
      <TextField
        icon="call-outline"
        label={t("account.phone.label")}
        placeholder={t("account.phone.placeholder")}
        hint={t("account.phone.hint")}
        error={fieldErrorKey && t(fieldErrorKey)}
        inputMode="tel"
        autoComplete="tel"
        value={phoneNumber}
        onChangeText={setPhoneNumber}
        onSubmitEditing={codeRequest.runAction}
      />
      <ErrorBanner message={!fieldErrorKey && codeRequest.errorMessage} />
    </Screen>
  );
}
