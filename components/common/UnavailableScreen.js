import FirstSyncGate from "./FirstSyncGate";
import Screen from "./Screen";
import UnavailableView from "./UnavailableView";
import useTranslation from "../../hooks/useTranslation";

const HEADER_BY_ENTITY_NAME = {
  circle: { section: "circles", titleKey: "common.tabs.circles" },
  run: { section: "home", titleKey: "common.appName" },
  receipt: { section: "receipts", titleKey: "receipts.title" },
};

/** Replaces a screen whose circle, run or receipt is not in the cache. */
export default function UnavailableScreen({ entityName }) {
  const { t } = useTranslation();
  const { section, titleKey } = HEADER_BY_ENTITY_NAME[entityName];

  return (
    <Screen section={section} title={t(titleKey)} isRefreshable>
      <FirstSyncGate>
        <UnavailableView entityName={entityName} />
      </FirstSyncGate>
    </Screen>
  );
}
