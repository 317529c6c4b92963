import { useState } from "react";

import RequestConfirmSheet from "./RequestConfirmSheet";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** A red row that asks before it sends a request. Other props go to the RequestConfirmSheet. */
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
      <RequestConfirmSheet
        {...sheetProps}
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
