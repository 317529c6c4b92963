import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import PillButton from "../common/PillButton";

export default function EmptyFeed({ hasCircles }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  if (hasCircles) {
    return (
      <EmptyView
        emoji=":shopping-bags:"
        satellites={[
          ":strawberry:",
          ":glass-of-milk:",
          ":avocado:",
          ":baguette-bread:",
          ":hot-beverage:",
        ]}
        title={t("home.noRuns.title")}
        message={t("home.noRuns.message")}
      />
    );
  }
  return (
    <EmptyView
      emoji=":shopping-cart:"
      satellites={[":fox:", ":house-with-garden:", ":old-woman-medium:"]}
      title={t("home.noCircles.title")}
      message={t("home.noCircles.message")}
    >
      <PillButton
        icon="people"
        label={t("home.noCircles.create")}
        onPress={() => navigation.navigate("CircleCreation")}
      />
      <PillButton
        variant="secondary"
        label={t("home.noCircles.join")}
        onPress={() => navigation.navigate("InviteLinkEntry")}
      />
    </EmptyView>
  );
}
