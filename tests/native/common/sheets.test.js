import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import SheetScrollView from "../../../components/common/SheetScrollView";
import { SheetQueueProvider } from "../../../contexts/SheetQueueContext";
import useSheetPresentation from "../../../hooks/useSheetPresentation";

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderTwoSheets(initialProps) {
  return renderHook(
    ({ isFirstVisible, isSecondVisible }) => ({
      first: useSheetPresentation(isFirstVisible),
      second: useSheetPresentation(isSecondVisible),
    }),
    { initialProps, wrapper: SheetQueueProvider },
  );
}

test("a sheet is mounted only after the previous one has been dismissed", () => {
  const { result, rerender } = renderTwoSheets({ isFirstVisible: true, isSecondVisible: true });
  act(result.current.first.markShown);

  rerender({ isFirstVisible: false, isSecondVisible: true });
  act(result.current.first.markHidden);
  expect(result.current.second.isMounted).toBe(false);

  advanceTimers(100);
  expect(result.current.second.isMounted).toBe(true);
});

test("a sheet that the system dropped is mounted again", () => {
  const { result } = renderTwoSheets({ isFirstVisible: true, isSecondVisible: false });

  advanceTimers(2000);
  expect(result.current.first.isMounted).toBe(false);

  advanceTimers(100);
  expect(result.current.first.isMounted).toBe(true);
});

test("a sheet that was shown stays mounted", () => {
  const { result } = renderTwoSheets({ isFirstVisible: true, isSecondVisible: false });
  act(result.current.first.markShown);

  advanceTimers(2000);

  expect(result.current.first.isMounted).toBe(true);
});

test("a sheet that the keyboard shrinks scrolls to its focused input", () => {
  KeyboardController.isVisible.mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, 400, 300, 50),
  });
  render(<SheetScrollView />);

  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 250 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 272, animated: false });
});
