import { useSelector } from "react-redux";

import ActiveInvites from "../components/circles/ActiveInvites";
import InviteLinkCard from "../components/circles/InviteLinkCard";
import EmptyView from "../components/common/EmptyView";
import ErrorBanner from "../components/common/ErrorBanner";
import ErrorView from "../components/common/ErrorView";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SkeletonRows from "../components/common/SkeletonRows";
import UnavailableScreen from "../components/common/UnavailableScreen";
import useCircleInvites from "../hooks/useCircleInvites";
import useTranslation from "../hooks/useTranslation";
import { selectCircleById } from "../state/circles/selectors";
import { findSharedInvite } from "../utils/inviteLinks";

export default function CircleInviteScreen({ navigation, route }) {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const circle = useSelector((state) => selectCircleById(state, circleId));
  const { invites, isLoading, errorMessage, ensureLink, removeInvite } = useCircleInvites(circleId);

  if (!circle) {
    return <UnavailableScreen entityName="circle" />;
  }

  const screenProps = { section: "circles", title: t("invites.title"), subtitle: circle.name };
  if (!invites) {
    return (
      <Screen {...screenProps}>
        {errorMessage ? (
          <ErrorView message={errorMessage} onRetry={ensureLink} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const sharedInvite = findSharedInvite(invites);
  return (
    <Screen
      {...screenProps}
      footer={
        <PillButton
          icon="people"
          label={t("invites.contacts.action")}
          onPress={() => navigation.navigate("ContactInvite", { circleId })}
        />
      }
    >
      {sharedInvite ? (
        <InviteLinkCard invite={sharedInvite} />
      ) : (
        <EmptyView
          emoji=":locked:"
          satellites={[":link:", ":love-letter:", ":mobile-phone:"]}
          illustrationSize={180}
          title={t("invites.link.revokedTitle")}
          message={t("invites.link.revokedMessage")}
        >
          <ErrorBanner message={errorMessage} />
          <PillButton
            variant="secondary"
            label={t("invites.link.create")}
            isLoading={isLoading}
            onPress={ensureLink}
          />
        </EmptyView>
      )}
      <ActiveInvites invites={invites} onRevoked={removeInvite} />
    </Screen>
  );
}
