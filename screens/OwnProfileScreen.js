import { useSelector } from "react-redux";

import DisplaySettings from "../components/account/DisplaySettings";
import ExportRow from "../components/account/ExportRow";
import PublicProfileCard from "../components/account/PublicProfileCard";
import RouteRow from "../components/account/RouteRow";
import SignOutButton from "../components/account/SignOutButton";
import BuddyAvatar from "../components/buddy/BuddyAvatar";
import Card from "../components/common/Card";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import NudgeSwitch from "../components/location/NudgeSwitch";
import LegalLinks from "../components/onboarding/LegalLinks";
import useTranslation from "../hooks/useTranslation";
import { selectProfile } from "../state/users";

export default function OwnProfileScreen() {
  const { t } = useTranslation();
  const { email, canVerifyPhone, phoneLastDigits: digits } = useSelector(selectProfile) ?? {};

  return (
    <Screen section="profile" title={t("common.tabs.profile")} subtitle={email} isRefreshable>
      <PublicProfileCard />

      <SectionHeading title={t("account.sections.shopping")} />
      <Card hasRows>
        <RouteRow
          routeName="RunBuddy"
          leading={<BuddyAvatar size={40} />}
          title={t("account.rows.buddy")}
          subtitle={t("account.rows.buddyDetail")}
        />
        <RouteRow
          routeName="Household"
          icon="home-outline"
          tone="blue"
          title={t("account.rows.household")}
          subtitle={t("account.rows.householdDetail")}
        />
        <RouteRow
          routeName="OwnStoreList"
          icon="storefront-outline"
          tone="teal"
          title={t("stores.title")}
          subtitle={t("stores.subtitle")}
        />
        <RouteRow
          routeName="NotificationSettings"
          icon="notifications-outline"
          tone="purple"
          title={t("account.rows.notifications")}
        />
        <NudgeSwitch />
      </Card>

      <SectionHeading title={t("account.sections.display")} />
      <DisplaySettings />

      <SectionHeading title={t("account.sections.account")} />
      <Card hasRows>
        <RouteRow
          routeName="Tour"
          icon="compass-outline"
          tone="amber"
          title={t("account.rows.tour")}
        />
        {(canVerifyPhone || Boolean(digits)) && (
          <RouteRow
            routeName="PhoneVerification"
            icon="call-outline"
            tone="green"
            title={t("account.phone.title")}
            subtitle={digits ? t("account.phone.verified", { digits }) : t("account.phone.empty")}
          />
        )}
        <RouteRow
          routeName="BlockList"
          icon="ban-outline"
          tone="neutral"
          title={t("account.rows.blocked")}
        />
        <ExportRow />
        <RouteRow
          routeName="AccountDeletion"
          icon="trash-outline"
          tone="red"
          title={t("account.deletion.title")}
          titleColor="danger"
        />
      </Card>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
