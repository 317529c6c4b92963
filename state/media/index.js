import { startBuddyEffects } from "./buddy";
import mediaDownloads from "./downloads";
import mediaFiles from "./files";
import * as mutations from "./mutations";
import { startOfflineFileEffects } from "./offlineFiles";
import { startUploads } from "./uploads";

export default {
  mutations,
  accountReducers: { mediaFiles },
  transientReducers: { mediaDownloads },
  startEffects(context) {
    startOfflineFileEffects(context);
    startBuddyEffects(context);
    return startUploads(context);
  },
};
