import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector } from "react-redux";

import MainTabs from "./MainTabs";
import navigationRef from "./navigationRef";
import { selectOnboardingRoutes } from "./onboardingRoutes";
import stackRoutes from "./stackRoutes";
import IncomingMessageBanner from "../components/chat/IncomingMessageBanner";
import JoinPrompt from "../components/circles/JoinPrompt";
import RejectionSheet from "../components/common/RejectionSheet";
import LocationPrompts from "../components/location/LocationPrompts";
import NotificationHost from "../components/notifications/NotificationHost";
import PaymentPrompt from "../components/settlements/PaymentPrompt";
import TagPrompt from "../components/shoppingList/TagPrompt";
import { PriceDraftProvider } from "../contexts/PriceDraftContext";
import { useServices } from "../contexts/ServicesContext";
import { useTheme } from "../contexts/ThemeContext";
import { selectAppearance } from "../state/preferences";

const RootStack = createNativeStackNavigator();
const MAIN_ROUTES = { MainTabs: { component: MainTabs }, ...stackRoutes };

export default function RootNavigator() {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const appearance = useSelector(selectAppearance);
  const onboardingRoutes = useSelector(selectOnboardingRoutes);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors.background, isDark]);

  useEffect(() => {
    system.setAppearance(appearance);
  }, [appearance, system]);

  function handleReady() {
    setIsReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      <RootStack.Navigator
        screenLayout={({ children }) => <PriceDraftProvider>{children}</PriceDraftProvider>}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(onboardingRoutes ?? MAIN_ROUTES).map(([name, route]) => (
          <RootStack.Screen
            key={name}
            name={name}
            {...route}
            options={{ ...route.options, ...(isMotionReduced && { animation: "fade" }) }}
          />
        ))}
      </RootStack.Navigator>
      {isReady && !onboardingRoutes && (
        <>
          <JoinPrompt />
          <TagPrompt />
          <LocationPrompts />
          <PaymentPrompt />
          <RejectionSheet />
          <IncomingMessageBanner />
          <NotificationHost />
        </>
      )}
    </NavigationContainer>
  );
}
