import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { removePhoneNumber } from "../../state/account/thunks";
import { selectProfile } from "../../state/users";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

export default function VerifiedPhoneCard() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const digits = useSelector((state) => selectProfile(state)?.phoneLastDigits);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(async () => {
    await dispatch(removePhoneNumber());
    setIsConfirming(false);
  });

  return (
    <>
      {Boolean(digits) && (
        <Card hasRows>
          <ListRow
            leading={<Tile icon="checkmark-circle" tone="green" />}
            title={t("account.phone.verified", { digits })}
            subtitle={t("account.phone.replaceHint")}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t("account.phone.remove")}
                onPress={() => setIsConfirming(true)}
              />
            }
          />
        </Card>
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t("account.phone.removeTitle")}
        message={t("account.phone.removeMessage")}
        confirmLabel={t("account.phone.remove")}
        isLoading={removal.isRunning}
        errorMessage={removal.errorMessage}
        onConfirm={removal.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
