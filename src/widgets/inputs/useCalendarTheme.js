import { useMemo } from 'react';
import { font, usePalette } from '../../theme';

/** Our look for react-native-calendars, which reads it once: key the calendar by `palette.dark`. */
export const useCalendarTheme = () => {
  const palette = usePalette();
  return useMemo(() => {
    const [plain, bold] = [font(500), font(700)];
    return {
      calendarBackground: palette.card,
      monthTextColor: palette.text,
      dayTextColor: palette.text,
      textSectionTitleColor: palette.textSoft,
      textDisabledColor: palette.switchOff,
      todayTextColor: palette.brandText,
      todayBackgroundColor: palette.brandTint,
      selectedDayBackgroundColor: palette.brand,
      selectedDayTextColor: palette.onBrand,
      arrowColor: palette.brandText,
      dotColor: palette.brandText,
      textDayFontFamily: plain.fontFamily,
      textDayFontWeight: plain.fontWeight,
      textDayFontSize: 14,
      textDayHeaderFontFamily: plain.fontFamily,
      textDayHeaderFontWeight: plain.fontWeight,
      textDayHeaderFontSize: 12,
      textMonthFontFamily: bold.fontFamily,
      textMonthFontWeight: bold.fontWeight,
      textMonthFontSize: 15,
    };
  }, [palette]);
};
