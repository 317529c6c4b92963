import checklistReducer from "./checklist";

export default { deviceReducers: { checklist: checklistReducer } };
