import { useDispatch, useSelector } from "react-redux";

import BuddyAvatar from "./BuddyAvatar";
import { MAX_VIDEO_SECONDS } from "../../config/media";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { selectBuddy, selectBuddyUpload } from "../../state/media/buddy";
import { pickMedia } from "../../state/media/picking";
import Card from "../common/Card";
import ErrorBanner from "../common/ErrorBanner";
import ListRow from "../common/ListRow";
import PendingSyncIcon from "../common/PendingSyncIcon";
import Tile from "../common/Tile";

const IMAGE_SIZE = 56;
const ICON_BY_KIND = { photo: "image-outline", video: "videocam-outline" };

export default function CustomBuddyPicker() {
  const dispatch = useDispatch();
  const { t, translateError } = useTranslation();
  const buddy = useSelector(selectBuddy);
  const uploadError = useSelector((state) => selectBuddyUpload(state)?.error);
  const { runAction, isRunning, errorMessage } = useAsyncAction((kind) =>
    dispatch(pickMedia({ kind, isBuddy: true })),
  );

  function getRowProps(kind) {
    if (buddy.kind !== kind) {
      return {
        leading: <Tile icon={ICON_BY_KIND[kind]} size={IMAGE_SIZE} />,
        title: t(`buddy.${kind}.choose`),
        subtitle: t(`buddy.${kind}.hint`, { limit: MAX_VIDEO_SECONDS }),
      };
    }
    return {
      leading: <BuddyAvatar size={IMAGE_SIZE} isPlaying />,
      title: t(`buddy.${kind}.change`),
      subtitle: t(`buddy.${kind}.current`),
      trailing: buddy.status === "pending" ? <PendingSyncIcon /> : undefined,
    };
  }

  return (
    <>
      <ErrorBanner message={errorMessage ?? (uploadError && translateError(uploadError))} />
      <Card hasRows>
        {Object.keys(ICON_BY_KIND).map((kind) => (
          <ListRow
            key={kind}
            {...getRowProps(kind)}
            disabled={isRunning}
            onPress={() => runAction(kind)}
          />
        ))}
      </Card>
    </>
  );
}
