import { startRunEffects } from "./effects";
import * as mutations from "./mutations";
import removalNoticesReducer from "./removalNotices";

export default {
  mutations,
  accountReducers: { removalNotices: removalNoticesReducer },
  startEffects: startRunEffects,
};
