import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ServicesContext } from "../../../contexts/ServicesContext";
import createFakeSystem from "../../../dev/fakes/system";
import useAutoDismiss from "../../../hooks/useAutoDismiss";
import { getButton, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";

test("a focused input is kept above the measured footer", async () => {
  await renderApp({ route: ["CircleCreation"] });

  fireEvent(getButton("Create circle"), "layout", { nativeEvent: { layout: { height: 200 } } });

  expect(screen.UNSAFE_queryByProps({ bottomOffset: 256 })).not.toBeNull();
});

test("the offline banner is hidden while the keyboard is open", async () => {
  await useKeyboardState.withImplementation(
    (selectState) => selectState({ isVisible: true }),
    () => renderApp({ isOnline: false }),
  );

  expect(screen.queryByText(/No signal/)).not.toBeOnTheScreen();
});

test("a tab states its position only on iOS, which has no tab role", async () => {
  await renderApp();

  expect(screen.getByRole("tab", { name: "My List" }).props.accessibilityValue.text).toBe(
    Platform.select({ ios: "tab, 2 of 5" }),
  );
});

test("Android's back button shows the previous tour card", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ route: ["Tour"] });
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await pressButton("Next");
  platform.restore();
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByLabelText(/1 of 5/)).toBeOnTheScreen();
});

test.each([
  { hasScreenReader: false, dismissalCount: 1 },
  { hasScreenReader: true, dismissalCount: 0 },
])(
  "a notice stays longer only with a screen reader ($hasScreenReader)",
  ({ hasScreenReader, dismissalCount }) => {
    const system = createFakeSystem();
    system.setState({ hasScreenReader });
    const onDismiss = jest.fn();
    renderHook(() => useAutoDismiss("Deleted", 6000, onDismiss), {
      wrapper: ({ children }) => <ServicesContext value={{ system }}>{children}</ServicesContext>,
    });

    jest.advanceTimersByTime(6000);

    expect(onDismiss).toHaveBeenCalledTimes(dismissalCount);
  },
);
