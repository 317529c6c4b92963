import { useState } from "react";

import ApiConfirmSheet from "../common/ApiConfirmSheet";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** A red row that asks before it sends a request. Other props go to the ApiConfirmSheet. */
export default function DestructiveActionRow({ icon, label, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<Tile icon={icon} tone="red" />}
        title={label}
        titleColor="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ApiConfirmSheet
        {...sheetProps}
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
