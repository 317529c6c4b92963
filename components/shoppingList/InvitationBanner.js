import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectReceivedInvitations } from "../../state/shoppingList/households";
import Banner from "../common/Banner";

/** Leads to the Household screen while a friend's invitation to share a list is unanswered. */
export default function InvitationBanner({ style }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [invitation] = useSelector(selectReceivedInvitations);
  const { firstName } = useUserName(invitation?.inviterId);

  if (!invitation) {
    return null;
  }
  return (
    <Banner
      emoji=":house-with-garden:"
      message={t("list.household.received", { name: firstName })}
      actionLabel={t("list.household.view")}
      onAction={() => navigation.navigate("Household")}
      style={style}
    />
  );
}
