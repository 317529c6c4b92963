import { formatCalendarDay } from "../../utils/dates";

const CURRENT_TIME = new Date(2027, 2, 10, 23, 30);

test.each([
  [new Date(2027, 2, 10, 0, 5), "en", "Today"],
  [new Date(2027, 2, 11, 0, 5), "es", "Mañana"],
  [new Date(2027, 2, 13), "es", "Sábado"],
  [new Date(2027, 2, 3), "en", "Mar 3"],
  [new Date(2026, 2, 3), "en", "Mar 3, 2026"],
])("formats %s in %s as %s", (time, language, expected) => {
  expect(formatCalendarDay(time, language, CURRENT_TIME)).toBe(expected);
});
