import { useMemo } from "react";
import { useSelector } from "react-redux";

import { getTranslator, translateError } from "../locales";
import { selectLanguage } from "../state/users";

export default function useTranslation() {
  const language = useSelector(selectLanguage);

  return useMemo(
    () => ({
      language,
      t: getTranslator(language),
      translateError: (error) => translateError(language, error),
    }),
    [language],
  );
}
