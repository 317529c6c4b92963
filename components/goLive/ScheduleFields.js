import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import { formatCalendarDay, formatClockTime } from "../../utils/dates";
import { combineDayAndTime, getLatestScheduledTime } from "../../utils/runDraft";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";

/** The day and the clock time of `time`, in epoch milliseconds. */
export default function ScheduleFields({ time, onChange }) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const { t, language } = useTranslation();
  const currentTime = useCurrentTime();
  const date = new Date(time);

  function renderRow(valueText, pickerProps) {
    const label = t(`goLive.schedule.${pickerProps.mode}`);
    const picker = (
      <DateTimePicker
        {...pickerProps}
        label={label}
        value={date}
        locale={`${language}-US`}
        accentColor={colors.accent}
        isDark={isDark}
        renderButton={(openDialog) => (
          <PillButton
            isCompact
            variant="secondary"
            label={valueText}
            aria-label={`${label}, ${valueText}`}
            onPress={openDialog}
          />
        )}
      />
    );
    return <ListRow title={label} trailing={picker} />;
  }

  return (
    <Card hasRows>
      {renderRow(formatCalendarDay(time, language, currentTime), {
        mode: "date",
        minimumDate: new Date(currentTime),
        maximumDate: new Date(getLatestScheduledTime(currentTime)),
        onChange: (pickedDate) => onChange(combineDayAndTime(pickedDate, date)),
      })}
      {renderRow(formatClockTime(time, language), {
        mode: "time",
        onChange: (pickedDate) => onChange(combineDayAndTime(date, pickedDate)),
      })}
    </Card>
  );
}
