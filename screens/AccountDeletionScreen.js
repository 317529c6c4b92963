import { useState } from "react";
import { useDispatch } from "react-redux";

import ExportRow from "../components/account/ExportRow";
import Card from "../components/common/Card";
import ConfirmSheet from "../components/common/ConfirmSheet";
import ListRow from "../components/common/ListRow";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import Tile from "../components/common/Tile";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import useAsyncAction from "../hooks/useAsyncAction";
import useTranslation from "../hooks/useTranslation";
import { eraseAccount } from "../state/account/deletion";

const CONSEQUENCES = [
  { name: "data", icon: "trash-outline", tone: "red" },
  { name: "runs", icon: "cart-outline", tone: "green" },
  { name: "circles", icon: "people-outline", tone: "purple" },
  { name: "receipts", icon: "receipt-outline", tone: "teal" },
];

export default function AccountDeletionScreen() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await dispatch(eraseAccount());
    showSnackbar({ messageKey: "account.deletion.done" });
  });

  return (
    <Screen
      section="profile"
      title={t("account.deletion.title")}
      footer={
        <PillButton
          variant="danger"
          label={t("account.deletion.start")}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <SectionHeading title={t("account.deletion.consequences")} />
      <Card hasRows>
        {CONSEQUENCES.map(({ name, ...tileProps }) => (
          <ListRow
            key={name}
            leading={<Tile {...tileProps} />}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.detail`)}
          />
        ))}
      </Card>
      <SectionHeading title={t("account.deletion.preparation")} />
      <Card hasRows>
        <ExportRow />
      </Card>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        cancelLabel={t("account.deletion.cancel")}
        isLoading={deletion.isRunning}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
