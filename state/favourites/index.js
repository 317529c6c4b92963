import * as mutations from "./mutations";

export default { mutations };
