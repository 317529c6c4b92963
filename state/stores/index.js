import * as mutations from "./mutations";
import recentChoicesReducer from "./recentChoices";

export default { mutations, accountReducers: { recentChoices: recentChoicesReducer } };
