// React's scheduler keeps the timers that it finds on import, so it must load before they are faked.
import "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native/Libraries/Modal/Modal", () => require("./MockModal"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

setUpTests();
jest.useFakeTimers();

// react-native-modal reads InteractionManager, whose getter logs a deprecation warning once.
const warningSpy = jest.spyOn(console, "warn").mockImplementation();
require("react-native").InteractionManager.createInteractionHandle();
warningSpy.mockRestore();
