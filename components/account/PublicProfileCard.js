import { useSelector } from "react-redux";

import ProfileSummary from "./ProfileSummary";
import RouteRow from "./RouteRow";
import useTranslation from "../../hooks/useTranslation";
import { selectProfile } from "../../state/users";
import { formatZelleHandle } from "../../utils/accountFields";
import Card from "../common/Card";
import FirstSyncGate from "../common/FirstSyncGate";

/** The part of the profile that friends see. */
export default function PublicProfileCard() {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);

  if (!profile) {
    return <FirstSyncGate />;
  }
  const { venmoHandle, zelleHandle } = profile;
  const handles = [venmoHandle && `@${venmoHandle}`, zelleHandle && formatZelleHandle(zelleHandle)];

  return (
    <Card hasRows>
      <ProfileSummary profile={profile} />
      <RouteRow
        routeName="PaymentHandles"
        icon="wallet-outline"
        tone="teal"
        title={t("account.payments.title")}
        subtitle={handles.find(Boolean) ?? t("account.payments.empty")}
      />
      <RouteRow
        routeName="Favourites"
        icon="heart-outline"
        tone="berry"
        title={t("account.rows.favourites")}
        subtitle={t("account.rows.favouritesDetail")}
      />
    </Card>
  );
}
