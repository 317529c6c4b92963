import { useNavigation } from "@react-navigation/native";

import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import PillButton from "../common/PillButton";

export default function EmptyFeed({ hasCircles }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const illustrationSize = useIsCompactLayout() ? 140 : 230;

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
        illustrationSize={illustrationSize}
        title={t("home.noRuns.title")}
        message={t("home.noRuns.message")}
      />
    );
  }
  return (
    <EmptyView
      emoji=":shopping-cart:"
      satellites={[":fox:", ":house-with-garden:", ":old-woman-medium:"]}
      illustrationSize={illustrationSize}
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
