import draftsReducer from "./drafts";
import historiesReducer from "./histories";
import * as mutations from "./mutations";
import recentMessagesReducer from "./recentMessages";

export default {
  mutations,
  accountReducers: { messageDrafts: draftsReducer, recentMessages: recentMessagesReducer },
  transientReducers: { messageHistories: historiesReducer },
};
