import deletionReducer from "./deletion";
import * as mutations from "./mutations";
import revocationsReducer, { startRevocationRetries } from "./revocations";
import signUpReducer from "./signUp";

export default {
  mutations,
  accountReducers: { signUp: signUpReducer },
  deviceReducers: { revocations: revocationsReducer },
  transientReducers: { accountDeletion: deletionReducer },
  startEffects: startRevocationRetries,
};
