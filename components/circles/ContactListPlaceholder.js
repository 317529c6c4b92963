import ShareLinkButton from "./ShareLinkButton";
import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import ErrorView from "../common/ErrorView";
import PillButton from "../common/PillButton";
import SkeletonRows from "../common/SkeletonRows";

function getReason({ status, rows }) {
  if (status === "denied" || status === "smsUnavailable") {
    return status;
  }
  return rows.length === 0 ? "empty" : "noMatch";
}

/** Says why no contact is listed. `contacts` is the result of useDeviceContacts. */
export default function ContactListPlaceholder({ circleId, contacts }) {
  const { linking } = useServices();
  const { t } = useTranslation();

  if (contacts.hasFailed) {
    return <ErrorView onRetry={contacts.loadContacts} />;
  }
  if (contacts.status === "loading") {
    return <SkeletonRows rowCount={6} />;
  }

  const reason = getReason(contacts);
  return (
    <EmptyView
      emoji=":link:"
      satellites={[":love-letter:", ":mobile-phone:", ":speech-balloon:"]}
      illustrationSize={180}
      title={t(`invites.contacts.${reason}.title`)}
      message={t(`invites.contacts.${reason}.message`)}
    >
      <ShareLinkButton circleId={circleId} />
      {reason === "denied" && (
        <PillButton
          variant="secondary"
          label={t("common.openSettings")}
          onPress={linking.openSettings}
        />
      )}
    </EmptyView>
  );
}
