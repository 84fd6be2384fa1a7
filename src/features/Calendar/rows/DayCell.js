import { View } from 'react-native';
import { unique } from '#rules/collections.js';
import { countOf } from '#rules/text.js';
import { formatDate } from '#rules/time.js';
import { useToday, useWorkCalendar } from '../../../data';
import { useProjectColor } from '../../../pickers/events/useProjectColor';
import { makeStyles, radius, space, TARGET, usePalette } from '../../../theme';
import { Icon, Row, Text, Touchable } from '../../../widgets';

const MOST_DOTS = 4;
const MOST_TITLES = 3;

const clashesIn = event => event.conflicts.length > 0;

/** What the library's grids hand to each cell. Cells redraw only when theirs differs. */
export const markDays = (days, { date, titled, weekdays }) =>
  Object.fromEntries(
    [...days.values()].map(({ date: day, events, tasks }) => [
      day,
      {
        selected: day === date,
        outside: !weekdays && day.slice(0, 7) !== date.slice(0, 7),
        weekday: weekdays,
        count: events.length,
        clashes: events.some(clashesIn),
        projectIds: unique([...events, ...tasks].map(each => each.project_id)).slice(0, MOST_DOTS),
        titles:
          titled &&
          [
            ...tasks.filter(task => task.duration_days === 0).map(task => ({ ...task, title: `◆ ${task.name}` })),
            ...events.filter(clashesIn),
            ...events.filter(event => !clashesIn(event)),
          ]
            .slice(0, MOST_TITLES)
            .map(({ id, project_id, title }) => ({ id, project_id, title })),
      },
    ]),
  );

const Tally = ({ count, clashes }) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap={2} style={[styles.tally, count > 0 && styles.counted, clashes && styles.amber]}>
      {clashes && <Icon name="warning" size={11} color={palette.onWarning} />}
      <Text variant="caption" bold tone="brand" style={clashes && styles.onAmber}>
        {count || ''}
      </Text>
    </Row>
  );
};

export const DayCell = ({ date: { dateString, day }, marking = {}, onPress }) => {
  const styles = useStyles();
  const colorOf = useProjectColor();
  const isToday = dateString === useToday();
  const isOff = !useWorkCalendar().isWorking(dateString);
  const { selected, outside, weekday, count = 0, clashes, projectIds = [], titles } = marking;
  const label = [formatDate(dateString, 'dddd D MMMM YYYY'), countOf(count, 'event'), clashes && 'has a conflict'];
  const number = (
    <View style={[styles.number, isToday && styles.today, selected && styles.selected]}>
      <Text variant={outside ? 'small' : 'title'} tone={selected ? 'onBrand' : outside || isOff ? 'soft' : undefined}>
        {day}
      </Text>
    </View>
  );
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-pressed={Boolean(selected)}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => onPress(dateString)}
      style={[styles.cell, titles && styles.tall, isOff && styles.off, clashes && styles.clashing]}
    >
      {weekday && <Text variant="caption" tone="soft">{formatDate(dateString, 'ddd')}</Text>}
      {titles ? (
        <>
          <Row between>{number}<Tally count={count} clashes={clashes} /></Row>
          {titles.map(({ id, project_id, title }) => (
            <Text key={id} variant="caption" tone="onBrand" numberOfLines={1} style={[styles.title, { backgroundColor: colorOf(project_id).fill }]}>
              {title}
            </Text>
          ))}
        </>
      ) : (
        <>
          {number}
          <Tally count={count} clashes={clashes} />
          <Row gap={2} style={styles.dots}>
            {projectIds.map(id => (
              <View key={id} style={[styles.dot, { backgroundColor: colorOf(id).fill }]} />
            ))}
          </Row>
        </>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(palette => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: TARGET,
    paddingVertical: 3,
    gap: 2,
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  tall: { minHeight: 112, padding: space.xs, alignItems: 'stretch', borderRightWidth: 1 },
  off: { backgroundColor: palette.dayOff },
  clashing: { backgroundColor: palette.warningTint },
  number: { minWidth: 26, minHeight: 26, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 2, borderColor: palette.today },
  selected: { backgroundColor: palette.brand },
  tally: { minWidth: 20, minHeight: 16, paddingHorizontal: 5, borderRadius: radius.pill, justifyContent: 'center' },
  counted: { backgroundColor: palette.brandTint },
  amber: { backgroundColor: palette.warning },
  onAmber: { color: palette.onWarning },
  dots: { height: 3 },
  dot: { width: 7, height: 3, borderRadius: 2 },
  title: { flexShrink: 0, paddingHorizontal: 6, paddingVertical: 2, borderRadius: space.xs, overflow: 'hidden' },
}));
