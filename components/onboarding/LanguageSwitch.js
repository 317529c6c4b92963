import { useDispatch } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { getTranslator } from "../../locales";
import { changeLanguage } from "../../state/account/thunks";
import SegmentedControl from "../common/SegmentedControl";

// Each language is named in itself, so that it can be found from the other one.
const OPTIONS = ["en", "es"].map((value) => ({
  value,
  label: getTranslator(value)("onboarding.languageName"),
}));

export default function LanguageSwitch() {
  const dispatch = useDispatch();
  const { language } = useTranslation();

  return (
    <SegmentedControl
      options={OPTIONS}
      value={language}
      onChange={(value) => dispatch(changeLanguage(value))}
    />
  );
}
