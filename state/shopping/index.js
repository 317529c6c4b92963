import checklistReducer from "./checklist";
import listDraftsReducer, { startDraftRecovery } from "./listDrafts";

export default {
  accountReducers: { listDrafts: listDraftsReducer },
  deviceReducers: { checklist: checklistReducer },
  startEffects: startDraftRecovery,
};
