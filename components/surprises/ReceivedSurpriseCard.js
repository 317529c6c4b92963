import { useNavigation } from "@react-navigation/native";

import WrappedGift from "./WrappedGift";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import Card from "../common/Card";
import ListRow from "../common/ListRow";

/** A delivered surprise that the user has yet to reveal. */
export default function ReceivedSurpriseCard({ request }) {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const { t } = useTranslation();
  const { firstName } = useUserName(request.runnerId);

  return (
    <Card hasRows style={{ backgroundColor: tones.amber.tint, borderColor: colors.primary }}>
      <ListRow
        leading={<WrappedGift size={52} />}
        title={t("surprises.received.title", { name: firstName })}
        subtitle={t("surprises.received.hint")}
        onPress={() => navigation.navigate("Receipt", { requestId: request.id })}
      />
    </Card>
  );
}
