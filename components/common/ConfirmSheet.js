import ErrorBanner from "./ErrorBanner";
import PillButton from "./PillButton";
import Sheet from "./Sheet";
import useTranslation from "../../hooks/useTranslation";

/** A Sheet that ends in a confirm and a cancel button. */
export default function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorBanner message={errorMessage} />
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isLoading={isLoading}
        // The button stays on screen during the closing animation, where a second tap must not count.
        onPress={sheetProps.isVisible ? onConfirm : undefined}
      />
      <PillButton
        label={cancelLabel ?? t("common.cancel")}
        variant={isDestructive ? "secondary" : "plain"}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
