import { renderHook } from "@testing-library/react-native";

import useHasBecomeTrue from "../../../hooks/useHasBecomeTrue";

test.each([
  { conditions: [true, true], expected: false },
  { conditions: [false, true], expected: true },
  { conditions: [true, false, true], expected: true },
  { conditions: [false, true, false], expected: false },
])("returns $expected after $conditions", ({ conditions, expected }) => {
  const { result, rerender } = renderHook(useHasBecomeTrue, { initialProps: conditions[0] });

  conditions.forEach((condition) => rerender(condition));

  expect(result.current).toBe(expected);
});
