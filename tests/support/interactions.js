/** User input for component tests. Each action also runs the animations that it starts. */
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function pressControl(role, name) {
  await user.press(screen.getByRole(role, { name }));
  // One sheet may close, and the next opens only after that has rendered.
  await advanceTime();
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Presses twice with no render in between. */
export function doubleTapButton(name) {
  const button = getButton(name);
  return act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime();
}
