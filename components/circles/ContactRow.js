import { memo } from "react";

import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../common/Avatar";
import CheckMark from "../common/CheckMark";
import ListRow from "../common/ListRow";

const TRANSLATED_LABELS = ["mobile", "home", "work"];

/** @param {{row: import("../../utils/contactRows").ContactRow}} props */
function ContactRow({ row, isSelected, onToggle }) {
  const { t } = useTranslation();
  const separator = useIsLargeText() ? "\n" : " · ";
  const { name, phoneNumber, displayNumber, label } = row;

  function getSubtitle() {
    if (!displayNumber) {
      return t("invites.contacts.noNumber");
    }
    if (!phoneNumber) {
      return t("invites.contacts.incompleteNumber", { number: displayNumber });
    }
    return TRANSLATED_LABELS.includes(label)
      ? `${t(`invites.contacts.labels.${label}`)}${separator}${displayNumber}`
      : displayNumber;
  }

  const rowProps = { leading: <Avatar name={name} />, title: name, subtitle: getSubtitle() };
  if (!phoneNumber) {
    return <ListRow {...rowProps} titleColor="secondaryText" />;
  }
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<CheckMark checked={isSelected} />}
      onPress={() => onToggle(phoneNumber)}
    />
  );
}

export default memo(ContactRow);
