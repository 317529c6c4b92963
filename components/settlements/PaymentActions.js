import { StyleSheet, View } from "react-native";

import { MAX_FONT_SCALES, SPACING } from "../../config/theme";
import usePayment from "../../hooks/usePayment";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";

/** The footer that settles `settlements` with one payment, in whichever direction it goes. */
export default function PaymentActions({ settlements }) {
  const { t } = useTranslation();
  const payment = usePayment(settlements);
  const { firstName } = useUserName(payment.counterpartyId);

  const [primaryAction, ...secondaryActions] = [
    ...payment.paymentMethods.map((method) => ({
      label: t(`settlements.payment.${method}`),
      onPress: () => payment.startPayment(method),
    })),
    payment.canRequestPayment && {
      label: t("settlements.payment.request"),
      onPress: payment.requestPayment,
    },
    {
      label: t(`settlements.payment.${payment.creditCents === 0 ? "markEven" : "markPaid"}`),
      onPress: payment.markPaid,
    },
  ].filter(Boolean);

  return (
    <>
      {payment.creditCents < 0 && payment.paymentMethods.length === 0 && (
        <ThemedText
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
        >
          {t("settlements.payment.noMethods", { name: firstName })}
        </ThemedText>
      )}
      <PillButton {...primaryAction} />
      {secondaryActions.length > 0 && (
        <View style={styles.row}>
          {secondaryActions.map((action) => (
            <PillButton
              key={action.label}
              {...action}
              variant="secondary"
              isCompact
              style={styles.button}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
