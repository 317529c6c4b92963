import { useDispatch, useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { appearanceSelected, selectAppearance } from "../../state/preferences";
import Card from "../common/Card";
import SegmentedControl from "../common/SegmentedControl";
import ThemedText from "../common/ThemedText";
import LanguageSwitch from "../onboarding/LanguageSwitch";

const APPEARANCES = ["system", "light", "dark"];

export default function DisplaySettings() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const appearance = useSelector(selectAppearance);

  return (
    <Card>
      <ThemedText variant="labelBold">{t("account.language")}</ThemedText>
      <LanguageSwitch />
      <ThemedText variant="labelBold">{t("account.appearance.title")}</ThemedText>
      <SegmentedControl
        options={APPEARANCES.map((value) => ({ value, label: t(`account.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceSelected(value))}
      />
    </Card>
  );
}
