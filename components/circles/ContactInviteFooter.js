import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import ShareLinkButton from "./ShareLinkButton";
import { MAX_SMS_RECIPIENTS } from "../../config/limits";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { inviteContacts } from "../../state/circles/invites";
import Banner from "../common/Banner";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

export default function ContactInviteFooter({ circleId, phoneNumbers }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const isSent = await dispatch(inviteContacts(circleId, phoneNumbers));
    if (isSent) {
      navigation.popTo("Circle", { circleId, tab: "members" });
      showSnackbar({ messageKey: "invites.contacts.sent" });
    }
  });

  if (phoneNumbers.length > MAX_SMS_RECIPIENTS) {
    return (
      <>
        <Banner
          icon="people-outline"
          message={t("invites.errors.tooManyRecipients", { limit: MAX_SMS_RECIPIENTS })}
        />
        <ShareLinkButton circleId={circleId} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <PillButton
        icon="chatbubbles"
        label={t("invites.contacts.send", { count: phoneNumbers.length })}
        disabled={phoneNumbers.length === 0}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
