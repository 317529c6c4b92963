import WelcomeScreen from "../../screens/WelcomeScreen";
import { selectIsSignedIn } from "../../state/session";

const SIGNED_OUT_ROUTES = { Welcome: { component: WelcomeScreen } };

/** Selects the routes that replace the main app until onboarding ends, or null once it has. */
export function selectOnboardingRoutes(state) {
  return selectIsSignedIn(state) ? null : SIGNED_OUT_ROUTES;
}
