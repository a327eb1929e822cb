import { toCalendarDate, toLocalDate, type CalendarDate } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { useStyles } from '../../styles/ui/DateSheet.styles';
import { PaperScope } from './PaperScope';
import { Sheet } from './Sheet';

/** The selectable dates, inclusive. */
export type DateRange = { min: CalendarDate; max: CalendarDate };

type Props = Readonly<{
  title: string;
  value: CalendarDate | null;
  range?: DateRange;
  onChange: (value: CalendarDate) => void;
  onClose: () => void;
}>;

// Each year is a tab stop even while the library's year list is closed, so the list is short.
const MAX_YEARS_AHEAD = 4;

export function DateSheet({ title, value, range, onChange, onClose }: Props) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const selectedDate = value ? toLocalDate(value) : undefined;
  const currentYear = new Date().getFullYear();
  const selectedYear = selectedDate?.getFullYear() ?? currentYear;

  function handleSelect({ date }: { date: Date | undefined }) {
    onClose();
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View testID="calendar" style={styles.calendar}>
        <PaperScope>
          <Calendar
            mode="single"
            locale={i18n.language}
            date={selectedDate}
            validRange={
              range && { startDate: toLocalDate(range.min), endDate: toLocalDate(range.max) }
            }
            startYear={Math.min(currentYear, selectedYear) - 1}
            endYear={Math.max(currentYear, selectedYear) + MAX_YEARS_AHEAD}
            startWeekOnMonday
            onChange={handleSelect}
          />
        </PaperScope>
      </View>
    </Sheet>
  );
}
