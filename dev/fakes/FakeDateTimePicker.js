import { useState } from "react";

import ChipGroup from "../../components/common/ChipGroup";
import Sheet from "../../components/common/Sheet";
import useTranslation from "../../hooks/useTranslation";
import { formatCalendarDay, formatClockTime, getDayOffset } from "../../utils/dates";

function listDays(minimumDate, maximumDate) {
  return Array.from({ length: getDayOffset(maximumDate, minimumDate) + 1 }, (_, dayOffset) =>
    new Date(minimumDate).setDate(minimumDate.getDate() + dayOffset),
  );
}

function listHours(date) {
  return Array.from({ length: 24 }, (_, hour) => new Date(date).setHours(hour, 0, 0, 0));
}

export default function FakeDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  renderButton,
  onChange,
}) {
  const { language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const times = mode === "date" ? listDays(minimumDate, maximumDate) : listHours(value);
  const formatTime = mode === "date" ? formatCalendarDay : formatClockTime;
  const options = times.map((time, index) => ({ value: index, label: formatTime(time, language) }));

  function handleChange(index) {
    setIsOpen(false);
    onChange(new Date(times[index]));
  }

  return (
    <>
      {renderButton(() => setIsOpen(true))}
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={label}
          options={options}
          value={options.findIndex((option) => option.label === formatTime(value, language))}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
