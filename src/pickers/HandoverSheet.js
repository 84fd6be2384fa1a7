import { useState } from 'react';
import { describeSpan } from '#rules/eventTimes.js';
import { countOf } from '#rules/text.js';
import { formatDate } from '#rules/time.js';
import { useCompany } from '../data';
import {
  hasOpenWork,
  hasWork,
  useHandOver,
  useOpenWork,
} from '../data/handover';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Loaded,
  Sheet,
  confirm,
  toast,
} from '../widgets';
import { PeoplePicker } from './PeoplePicker';

const MOST_LISTED = 20;

const WorkList = ({ noun, icon, items, rowOf }) =>
  items.length > 0 && (
    <Card flush icon={icon} title={countOf(items.length, noun)}>
      {items.slice(0, MOST_LISTED).map((item, index) => (
        <ListRow
          key={item.id}
          last={index === items.length - 1}
          {...rowOf(item)}
        />
      ))}
      {items.length > MOST_LISTED && (
        <ListRow last title={`and ${items.length - MOST_LISTED} more`} />
      )}
    </Card>
  );

const OpenWork = ({ work }) => {
  const zone = useCompany().time_zone;
  const caption = (item, when) =>
    [item.project_name, when].filter(Boolean).join(' · ');
  return (
    <>
      <WorkList
        noun="open task"
        icon="checkbox-outline"
        items={work.tasks}
        rowOf={task => ({
          title: task.name,
          subtitle: caption(task, formatDate(task.start_date)),
        })}
      />
      <WorkList
        noun="future booking"
        icon="calendar-outline"
        items={work.events}
        rowOf={event => ({
          title: event.title,
          subtitle: caption(event, describeSpan(event, zone)),
        })}
      />
    </>
  );
};

const askAboutClashes = ({ message, body }) =>
  confirm({
    title: `This makes ${countOf(body.conflicts.length, 'double booking')}`,
    message,
    confirmLabel: 'Hand over anyway',
  });

const OpenHandoverSheet = ({ person, projectId, onClose }) => {
  const scope = { user_id: person.id, project_id: projectId };
  const query = useOpenWork(scope);
  const handOver = useHandOver();
  const [successorId, setSuccessorId] = useState(null);

  const apply = async confirm_conflicts => {
    try {
      await handOver.run({
        ...scope,
        to_user_id: successorId,
        confirm_conflicts,
      });
      toast.success(successorId ? 'Handed over' : 'Taken off the work');
      onClose();
    } catch (error) {
      if (error.code !== 'dispatch_conflict') toast.error(error);
      else if (await askAboutClashes(error)) await apply(true);
    }
  };

  return (
    <Sheet
      title="Hand over work"
      subtitle={person.name}
      onClose={onClose}
      footer={
        query.data && hasWork(query.data) ? (
          <>
            <PeoplePicker
              single
              label="Hand over to"
              placeholder="Nobody: leave it unassigned"
              hint="They join each project that the work is in."
              value={successorId}
              onChange={setSuccessorId}
              filter={other => other.id !== person.id}
            />
            <Button
              title={successorId ? 'Hand over' : 'Take off this work'}
              variant={successorId ? 'solid' : 'outline'}
              busy={handOver.busy}
              onPress={() => apply(false)}
            />
          </>
        ) : (
          <Button title="Done" onPress={onClose} />
        )
      }
    >
      <Loaded query={query}>
        {work =>
          hasWork(work) ? (
            <OpenWork work={work} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing to hand over"
              message={`${person.name} has no open tasks or future bookings.`}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
};

export const HandoverSheet = ({ visible = true, person, ...props }) =>
  visible && person ? (
    <OpenHandoverSheet key={person.id} person={person} {...props} />
  ) : null;

/** `offer(people)` shows the sheet for each who leaves work behind in the project; render `sheet`. */
export const useHandoverOffer = projectId => {
  const [turn, setTurn] = useState(null);
  const offer = async people => {
    for (const person of people) {
      if (await hasOpenWork({ user_id: person.id, project_id: projectId })) {
        await new Promise(onClose => setTurn({ person, onClose }));
        setTurn(null);
      }
    }
  };
  return { offer, sheet: <HandoverSheet projectId={projectId} {...turn} /> };
};
