import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";

import { FONT_ASSETS } from "./config/fonts";
import { ServicesContext } from "./contexts/ServicesContext";
import { SheetQueueProvider } from "./contexts/SheetQueueContext";
import { SnackbarProvider } from "./contexts/SnackbarContext";
import { ThemeProvider } from "./contexts/ThemeContext";
import RootNavigator from "./navigation/RootNavigator";
import { getRuntime } from "./state/runtime";

export default function App({ services }) {
  const { store, persistor } = getRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <ThemeProvider>
                  <SheetQueueProvider>
                    <SnackbarProvider>
                      {/* Every screen starts with a dark header, in both themes. */}
                      <StatusBar style="light" />
                      {(areFontsLoaded || fontError) && <RootNavigator />}
                    </SnackbarProvider>
                  </SheetQueueProvider>
                </ThemeProvider>
              </PersistGate>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
