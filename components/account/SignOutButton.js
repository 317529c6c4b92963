import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { selectUnsentChangeCount } from "../../state/account/selectors";
import { signOut } from "../../state/account/thunks";
import Banner from "../common/Banner";
import ConfirmSheet from "../common/ConfirmSheet";
import PillButton from "../common/PillButton";

export default function SignOutButton() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const unsentCount = useSelector(selectUnsentChangeCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() => dispatch(signOut()));
  const hasUnsentChanges = unsentCount > 0;

  return (
    <>
      <PillButton
        variant="secondary"
        icon="log-out-outline"
        label={t("account.signOut.label")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={hasUnsentChanges}
        emoji=":waving-hand:"
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t(hasUnsentChanges ? "account.signOut.anyway" : "account.signOut.label")}
        isLoading={isRunning}
        errorMessage={errorMessage}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      >
        {hasUnsentChanges && (
          <Banner
            icon="time-outline"
            message={t("account.signOut.unsent", { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
