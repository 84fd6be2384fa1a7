import { useEvent } from '../../data/events';
import { Button, Card, Field, FormError, Loaded, Screen, useLeaveGuard } from '../../widgets';
import { CrewCard } from './sections/CrewCard';
import { FirmCard } from './sections/FirmCard';
import { WhenCard } from './sections/WhenCard';
import { WorkCard } from './sections/WorkCard';
import { useEventForm } from './useEventForm';

const EventForm = ({ event, params }) => {
  const editor = useEventForm(event, params);
  const { form, values } = editor;
  useLeaveGuard(form);
  return (
    <Screen
      scroll
      title={event ? 'Edit event' : 'New event'}
      footer={
        <>
          <FormError form={form} />
          <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <WorkCard {...editor} />
      <WhenCard {...editor} mayRepeat={!event} />
      <CrewCard {...editor} />
      {values.project_id ? <FirmCard {...editor} /> : null}
      <Card>
        <Field form={form} name="note" label="Note for the crew" icon="document-text-outline" multiline />
      </Card>
    </Screen>
  );
};

export const EventEditScreen = ({ route: { params = {} } }) => {
  const query = useEvent(params.id);
  if (!params.id || (query.data && query.isFetchedAfterMount)) {
    return <EventForm key={params.id} event={query.data} params={params} />;
  }
  return (
    <Screen title="Edit event">
      <Loaded query={{ ...query, data: undefined }} />
    </Screen>
  );
};
