import { spansByDay } from '#rules/eventTimes.js';
import { addDays, formatDate } from '#rules/time.js';
import { useCompany, useToday } from '../../../data';
import { useAssignments } from '../../../data/home';
import {
  Card,
  Column,
  DetailLine,
  Loaded,
  SectionTitle,
} from '../../../widgets';
import { AssignmentCard } from '../rows/AssignmentCard';

const DAY_NAMES = ['Today', 'Tomorrow'];

const Day = ({ name, date, events }) => (
  <Column role="region" aria-label={name}>
    <SectionTitle title={`${name} · ${formatDate(date)}`} />
    {events.map(event => (
      <AssignmentCard key={event.id} event={event} date={date} />
    ))}
    {events.length === 0 && (
      <Card>
        <DetailLine icon="cafe-outline">
          You are not booked {name.toLowerCase()}.
        </DetailLine>
      </Card>
    )}
  </Column>
);

// The days are picked here, not by the server, so that a copy saved yesterday is still right.
export const Assignments = () => {
  const today = useToday();
  const zone = useCompany().time_zone;
  return (
    <Loaded query={useAssignments()}>
      {({ assignments }) =>
        [
          ...spansByDay(
            assignments,
            { from: today, to: addDays(today, 1) },
            zone,
          ),
        ].map(([date, events], index) => (
          <Day key={date} name={DAY_NAMES[index]} date={date} events={events} />
        ))
      }
    </Loaded>
  );
};
