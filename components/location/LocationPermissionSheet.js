import { Platform } from "react-native";

import useTranslation from "../../hooks/useTranslation";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import ListRow from "../common/ListRow";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";

const EMOJI_BY_TOPIC = {
  arrival: ":shopping-cart:",
  nudges: ":wrapped-gift:",
  privacy: ":locked:",
};
const INSTRUCTION_KEY = Platform.OS === "android" ? "androidInstruction" : "iosInstruction";

/** The disclosure that Google Play requires before the background location prompt. */
export default function LocationPermissionSheet({ opensSettings, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      emoji=":round-pushpin:"
      title={t("location.disclosure.title")}
      message={t("location.disclosure.message")}
      confirmLabel={t(opensSettings ? "common.openSettings" : "common.continue")}
      cancelLabel={t("common.notNow")}
    >
      <Card hasRows>
        {Object.entries(EMOJI_BY_TOPIC).map(([topic, emoji]) => (
          <ListRow
            key={topic}
            leading={<Tile emoji={emoji} />}
            title={t(`location.disclosure.${topic}.title`)}
            subtitle={t(`location.disclosure.${topic}.message`)}
          />
        ))}
      </Card>
      <ThemedText variant="label" color="secondaryText" align="center">
        {t(`location.disclosure.${INSTRUCTION_KEY}`)}
      </ThemedText>
    </ConfirmSheet>
  );
}
