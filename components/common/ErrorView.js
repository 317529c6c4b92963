import EmptyView from "./EmptyView";
import PillButton from "./PillButton";
import useTranslation from "../../hooks/useTranslation";

export default function ErrorView({ message, isRetrying, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      emoji=":satellite-antenna:"
      satellites={[":cloud:", ":mobile-phone:", ":hourglass-not-done:"]}
      title={t("common.loadFailed")}
      message={message}
    >
      <PillButton
        icon="refresh"
        label={t("common.retry")}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyView>
  );
}
