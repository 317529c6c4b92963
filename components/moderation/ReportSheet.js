import { useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { postReport } from "../../api/moderation";
import { MAX_MESSAGE_LENGTH } from "../../config/limits";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { sendApiRequest } from "../../state/apiRequests";
import { validateLength } from "../../utils/text";
import Card from "../common/Card";
import CheckMark from "../common/CheckMark";
import ErrorBanner from "../common/ErrorBanner";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

const REASONS = ["harassment", "inappropriate", "scam", "spam", "other"];

/** Reports `userId`, or their message `messageId`, to the operator. */
export default function ReportSheet({ userId, messageId, isVisible, onClose }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { firstName } = useUserName(userId);
  const [reason, setReason] = useState(null);
  const [details, setDetails] = useState("");
  const lengthError = validateLength(details, MAX_MESSAGE_LENGTH, t);

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const report = { userId, messageId, reason, details: details.trim() || null };
    await dispatch(sendApiRequest(postReport(report)));
    setReason(null);
    setDetails("");
    onClose();
    showSnackbar({ messageKey: "moderation.report.sent" });
  });

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <PillButton
        label={t("moderation.report.confirm")}
        disabled={!reason || Boolean(lengthError)}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={
        messageId
          ? t("moderation.report.messageTitle")
          : t("moderation.report.action", { name: firstName })
      }
      message={t("moderation.report.message", { name: firstName })}
      footer={footer}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t("moderation.report.reason")}>
        <Card hasRows>
          {REASONS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === reason}
              title={t(`moderation.report.reasons.${option}`)}
              trailing={<CheckMark checked={option === reason} />}
              onPress={() => setReason(option)}
            />
          ))}
        </Card>
      </View>
      <TextField
        multiline
        label={t("moderation.report.details")}
        value={details}
        error={lengthError}
        onChangeText={setDetails}
      />
    </Sheet>
  );
}
