import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { firmCreate } from '#rules/schemas/accounts.js';
import { countOf, joined } from '#rules/text.js';
import { useFirms, usePeople } from '../../../data';
import { useRemoveFirm, useSaveFirm } from '../../../data/members';
import { useProjects } from '../../../data/projects';
import {
  attempt,
  Avatar,
  Card,
  confirm,
  Field,
  FormSheet,
  IconDisc,
  ListRow,
  SectionTitle,
  Text,
} from '../../../widgets';
import { useRecordForm } from '../useRecordForm';
import { Directory } from './Directory';
import { PersonEditor } from './PersonEditor';
import { RecordActions, RecordSummary } from './RecordSummary';

const ICON = 'business-outline';
const PROJECTS_SHOWN = 5;

const WORDS = {
  one: 'Partner firm',
  add: 'Add partner firm',
  search: 'Search firms',
  none: 'No partner firms yet',
  noneWhy:
    'Add the firms that you work with. Their people see only their own projects.',
  choose: 'Choose a firm',
  chooseWhy: 'See its people and the projects that it works on.',
};

const LABELS = { name: 'Name', trade: 'Trade' };

const FirmEditor = props => {
  const form = useRecordForm({
    ...props,
    blank: { name: '', trade: '' },
    schema: firmCreate,
    save: useSaveFirm(),
    labels: LABELS,
  });
  return (
    <FormSheet
      form={form}
      title={props.record ? 'Edit partner firm' : 'New partner firm'}
      onClose={props.onClose}
    >
      <Field
        form={form}
        name="name"
        label={LABELS.name}
        icon={ICON}
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="trade"
        label={LABELS.trade}
        icon="hammer-outline"
        hint="Other partners see this in place of the firm’s name, as in “Electrical partner”."
      />
    </FormSheet>
  );
};

const Rows = ({ rows, none }) =>
  rows.length ? (
    <Card flush>
      {rows.map(({ key, ...row }, index) => (
        <ListRow key={key} last={index === rows.length - 1} {...row} />
      ))}
    </Card>
  ) : (
    <Text variant="small" tone="soft">
      {none}
    </Text>
  );

const FirmDetail = ({ record: firm, onLeave }) => {
  const navigation = useNavigation();
  const people = usePeople().items.filter(person => person.firm_id === firm.id);
  const projects = useProjects({ firm_id: firm.id });
  const removeFirm = useRemoveFirm();
  const [editor, setEditor] = useState(null);
  const closeEditor = () => setEditor(null);
  const editPerson = record =>
    setEditor(
      <PersonEditor record={record} firmId={firm.id} onClose={closeEditor} />,
    );
  const go = (name, params) => {
    onLeave();
    navigation.navigate(name, params);
  };

  const remove = async () => {
    const agreed = await confirm({
      title: `Remove ${firm.name}?`,
      message: 'A firm with people or work on record is kept.',
      confirmLabel: 'Remove',
      tone: 'error',
    });
    if (agreed)
      await attempt(() => removeFirm.run(firm.id), `${firm.name} removed`);
  };

  return (
    <>
      <RecordSummary
        picture={<IconDisc icon={ICON} size={56} />}
        name={firm.name}
        caption={firm.trade}
      />
      <SectionTitle
        title="People"
        action={{ label: 'Add person', onPress: () => editPerson() }}
      />
      <Rows
        none="Nobody yet. Add the people who come to your sites."
        rows={people.map(person => ({
          key: person.id,
          title: person.name,
          subtitle: person.active ? (person.phone ?? person.email) : 'Disabled',
          left: <Avatar name={person.name} />,
          onPress: () => editPerson(person),
        }))}
      />
      <SectionTitle
        title="Projects"
        action={
          projects.items.length > PROJECTS_SHOWN && {
            label: 'See all',
            onPress: () => go('Projects', { firmId: firm.id }),
          }
        }
      />
      <Rows
        none={
          projects.data
            ? 'On no project yet. Add the firm from a project’s Members.'
            : (projects.error?.message ?? 'Loading…')
        }
        rows={projects.items.slice(0, PROJECTS_SHOWN).map(project => ({
          key: project.id,
          title: project.name,
          subtitle: project.client_name,
          chevron: true,
          onPress: () => go('ProjectDetail', { projectId: project.id }),
        }))}
      />
      <RecordActions
        actions={[
          {
            icon: 'create-outline',
            title: 'Edit',
            onPress: () =>
              setEditor(<FirmEditor record={firm} onClose={closeEditor} />),
          },
          people.length === 0 && {
            icon: 'trash-outline',
            tone: 'error',
            title: 'Remove firm',
            onPress: remove,
          },
        ]}
      />
      {editor}
    </>
  );
};

export const FirmsPane = () => {
  const people = usePeople().items;
  const describe = firm => {
    const headcount = people.filter(
      person => person.active && person.firm_id === firm.id,
    ).length;
    return {
      icon: ICON,
      subtitle: joined([firm.trade, countOf(headcount, 'person', 'people')]),
    };
  };
  return (
    <Directory
      query={useFirms()}
      words={WORDS}
      icon={ICON}
      describe={describe}
      Detail={FirmDetail}
      Editor={FirmEditor}
    />
  );
};
