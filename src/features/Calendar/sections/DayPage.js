import { makeStyles, space } from '../../../theme';
import { Card, Column } from '../../../widgets';
import { AllDayRow } from '../rows/AllDayRow';
import { Agenda } from './Agenda';
import { WeekStrip } from './DayGrids';
import { HourGrid } from './HourGrid';

const MOST_ON_GRID = 60;

export const DayPage = ({ days, date, pending, on }) => {
  const styles = useStyles();
  const day = days.get(date);
  const strip = (
    <Card flush>
      <WeekStrip
        days={days}
        date={date}
        selected={date}
        onPick={picked => on.show({ date: picked })}
      />
    </Card>
  );
  if (day.events.length === 0 || day.events.length > MOST_ON_GRID) {
    return <Agenda days={[day]} header={strip} pending={pending} on={on} />;
  }
  return (
    <Column grow style={styles.page}>
      {strip}
      <AllDayRow day={day} onTaskPress={on.openTask} />
      <HourGrid key={date} day={day} on={on} />
    </Column>
  );
};

const useStyles = makeStyles(() => ({
  page: { padding: space.md, paddingTop: space.xs },
}));
