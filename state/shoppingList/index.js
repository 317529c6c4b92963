import { startListEffects } from "./effects";
import historyReducer from "./history";
import joinedEntriesReducer from "./joinedEntries";
import * as mutations from "./mutations";
import tagPromptsReducer from "./tagPrompts";

export default {
  mutations,
  accountReducers: {
    joinedEntries: joinedEntriesReducer,
    listHistory: historyReducer,
    tagPrompts: tagPromptsReducer,
  },
  startEffects: startListEffects,
};
