import { startLiveActivityEffects } from "./effects";

export default { startEffects: startLiveActivityEffects };
