import { registerRootComponent } from "expo";

import App from "./App";
import deviceServices from "./services";
import { registerBackgroundTasks } from "./state/runtime";

registerBackgroundTasks(deviceServices);

registerRootComponent(() => <App services={deviceServices} />);
