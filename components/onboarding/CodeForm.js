import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import CodeField, { CODE_LENGTH } from "./CodeField";
import { MAX_FONT_SCALES, SPACING } from "../../config/theme";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";

const RESEND_DELAY_SECONDS = 30;
const CODE_REJECTIONS = ["codeIncorrect", "codeExpired", "tooManyCodeAttempts"];

/** Calls `onSubmit(code)` on the last digit. `onSubmit` and `onResend` return promises. */
export default function CodeForm({ onSubmit, onResend }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const [code, setCode] = useState("");
  const submission = useAsyncAction(onSubmit);
  const resend = useAsyncAction(async () => {
    submission.clearError();
    await onResend();
    setCode("");
    setSentAt(currentTime);
    showSnackbar({ messageKey: "onboarding.code.resent" });
  });
  const waitSeconds = RESEND_DELAY_SECONDS - Math.round((currentTime - sentAt) / 1000);
  const isRejected = CODE_REJECTIONS.includes(submission.error?.code);

  function handleChange(newCode) {
    if (submission.isRunning) {
      return;
    }
    setCode(newCode);
    submission.clearError();
    if (newCode.length === CODE_LENGTH) {
      submission.runAction(newCode);
    }
  }

  return (
    <>
      <CodeField code={isRejected ? "" : code} hasError={isRejected} onChange={handleChange} />
      <ErrorBanner
        message={submission.errorMessage}
        actionLabel={t("common.retry")}
        onAction={isRejected ? undefined : () => submission.runAction(code)}
      />
      <ErrorBanner message={resend.errorMessage} />
      {submission.isRunning && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t("common.loading")}
          size="large"
          color={colors.accent}
        />
      )}
      {waitSeconds > 0 ? (
        <ThemedText
          variant="labelBold"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
          style={styles.countdown}
        >
          {t("onboarding.code.resendIn", { seconds: waitSeconds })}
        </ThemedText>
      ) : (
        <PillButton
          isCompact
          variant="plain"
          label={t("onboarding.code.resend")}
          isLoading={resend.isRunning}
          onPress={resend.runAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});
