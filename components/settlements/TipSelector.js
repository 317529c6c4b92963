import { useState } from "react";
import { useDispatch } from "react-redux";

import AmountSheet from "./AmountSheet";
import useTranslation from "../../hooks/useTranslation";
import { updateSettlement } from "../../state/settlements/mutations";
import ChipGroup from "../common/ChipGroup";
import SectionHeading from "../common/SectionHeading";

const CUSTOM_VALUE = "custom";
const PRESET_OPTIONS = [1, 3, 5].map((dollars) => ({ value: dollars * 100, label: `$${dollars}` }));

export default function TipSelector({ receipt: { settlement, counterpartyName } }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t("settlements.tip.title", { name: counterpartyName });
  const options = [{ value: 0, label: t("settlements.tip.none") }, ...PRESET_OPTIONS];
  const isPreset = options.some(({ value }) => value === settlement.tipCents);

  function handleChange(value) {
    if (value === CUSTOM_VALUE) {
      setIsSheetVisible(true);
    } else if (value !== settlement.tipCents) {
      dispatch(updateSettlement({ requestId: settlement.id, tipCents: value }));
    }
  }

  return (
    <>
      <SectionHeading title={title} />
      <ChipGroup
        label={title}
        options={[...options, { value: CUSTOM_VALUE, label: t("settlements.tip.custom") }]}
        value={isPreset ? settlement.tipCents : CUSTOM_VALUE}
        onChange={handleChange}
      />
      <AmountSheet
        isVisible={isSheetVisible}
        emoji=":sparkling-heart:"
        title={title}
        label={t("settlements.lines.tip")}
        valueCents={settlement.tipCents}
        onSave={handleChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
