import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectUserById } from "../../state/users";
import { formatZelleHandle } from "../../utils/accountFields";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

const PROFILE_FIELDS = [
  { name: "address", icon: "home-outline", tone: "green", formatValue: (address) => address },
  { name: "venmoHandle", icon: "logo-venmo", tone: "blue", formatValue: (handle) => `@${handle}` },
  { name: "zelleHandle", icon: "card-outline", tone: "purple", formatValue: formatZelleHandle },
];

/** Inserts a zero-width space, so that an email address wraps before its "@" and not in a word. */
function insertEmailBreak(text) {
  return text.replace(/\b@/, "\u200B@");
}

export default function FriendDetails({ userId }) {
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const user = useSelector((state) => selectUserById(state, userId));
  const { firstName } = useUserName(userId);

  async function copyText(text) {
    await system.copyText(text);
    showSnackbar({ messageKey: "circles.friend.copied" });
  }

  function renderField({ name, icon, tone, formatValue }) {
    const label = t(`circles.friend.${name}`);
    return (
      <ListRow
        hasWideTrailing
        key={name}
        leading={<Tile icon={icon} tone={tone} />}
        title={insertEmailBreak(formatValue(user[name]))}
        subtitle={label}
        trailing={
          <IconButton
            icon="copy-outline"
            size={20}
            label={t("circles.friend.copy", { label })}
            onPress={() => copyText(user[name])}
          />
        }
      />
    );
  }

  return (
    <Card hasRows>
      {PROFILE_FIELDS.filter(({ name }) => user[name]).map(renderField)}
      <ListRow
        hasWideTrailing
        leading={<Tile icon="receipt-outline" tone="teal" />}
        title={t("circles.friend.receipts", { name: firstName })}
        onPress={() => navigation.navigate("Balance", { userId })}
      />
    </Card>
  );
}
