import { startBuddyEffects } from "./buddy";
import downloadsReducer from "./downloads";
import filesReducer from "./files";
import * as mutations from "./mutations";
import { startOfflineFileEffects } from "./offlineFiles";
import { startUploads } from "./uploads";

export default {
  mutations,
  accountReducers: { mediaFiles: filesReducer },
  transientReducers: { mediaDownloads: downloadsReducer },
  startEffects(context) {
    startOfflineFileEffects(context);
    startBuddyEffects(context);
    return startUploads(context);
  },
};
