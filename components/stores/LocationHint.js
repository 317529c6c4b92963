import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import Banner from "../common/Banner";

const ACTION_KEY_BY_STATUS = {
  undetermined: "goLive.location.allow",
  denied: "common.openSettings",
  unavailable: "common.retry",
};

/** Says why nearby stores are missing. `status` comes from useCurrentPosition. */
export default function LocationHint({ status, onRequestPosition }) {
  const { linking } = useServices();
  const { t } = useTranslation();

  if (!ACTION_KEY_BY_STATUS[status]) {
    return null;
  }
  return (
    <Banner
      tone={status === "undetermined" ? "green" : "neutral"}
      icon="navigate-outline"
      message={t(`goLive.location.${status}`)}
      actionLabel={t(ACTION_KEY_BY_STATUS[status])}
      onAction={() => (status === "denied" ? linking.openSettings() : onRequestPosition())}
    />
  );
}
