import EmailCodeScreen from "../screens/EmailCodeScreen";
import EmailEntryScreen from "../screens/EmailEntryScreen";
import PhoneVerificationScreen from "../screens/PhoneVerificationScreen";
import ProfileSetupScreen from "../screens/ProfileSetupScreen";
import TourScreen from "../screens/TourScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import { selectOnboardingStep } from "../state/account/signUp";

// The stack keeps a route whose name stays registered, so no name is shared with the main routes.
const ROUTES_BY_STEP = {
  signIn: {
    Welcome: { component: WelcomeScreen },
    EmailEntry: { component: EmailEntryScreen },
    EmailCode: { component: EmailCodeScreen },
  },
  profile: { ProfileSetup: { component: ProfileSetupScreen } },
  phone: { SignUpPhone: { component: PhoneVerificationScreen, initialParams: { isSignUp: true } } },
  tour: { SignUpTour: { component: TourScreen, initialParams: { isSignUp: true } } },
};

/** Selects the routes that replace the main app until onboarding ends, or null once it has. */
export function selectOnboardingRoutes(state) {
  return ROUTES_BY_STEP[selectOnboardingStep(state)] ?? null;
}
