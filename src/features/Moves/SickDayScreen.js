import { useState } from 'react';
import { usePeople, useVehicles } from '../../data';
import { Screen } from '../../widgets';
import { AbsenteeList } from './sections/AbsenteeList';
import { CoverPlan } from './sections/CoverPlan';
import { useDateParam } from './useDateParam';

const SUBJECTS = {
  person: {
    field: 'user_id',
    title: 'Sick day',
    question: 'Who is off?',
    icon: 'medkit-outline',
    reason: 'Sick',
    record: 'Record time off',
    privacy: 'Colleagues see “off”, never the reason',
  },
  vehicle: {
    field: 'vehicle_id',
    title: 'Breakdown',
    question: 'Which vehicle?',
    icon: 'construct-outline',
    reason: 'Breakdown',
    record: 'Record downtime',
    privacy: 'It will show as out of service',
  },
};

export const SickDayScreen = ({ route }) => {
  const { userId, vehicleId, subject: asked } = route.params ?? {};
  const kind = vehicleId || asked === 'vehicle' ? 'vehicle' : 'person';
  const subject = SUBJECTS[kind];
  const query = { person: usePeople(), vehicle: useVehicles() }[kind];
  const [date, setDate] = useDateParam(route);
  const [chosenId, setChosenId] = useState(null);
  const absent = query.items.find(
    ({ id }) => id === (chosenId ?? vehicleId ?? userId),
  );

  return absent ? (
    <CoverPlan
      subject={subject}
      absent={absent}
      date={date}
      onDate={setDate}
      onBack={chosenId ? () => setChosenId(null) : undefined}
    />
  ) : (
    <Screen title={subject.title} subtitle={subject.question}>
      <AbsenteeList
        query={query}
        subject={kind}
        date={date}
        onChoose={setChosenId}
      />
    </Screen>
  );
};
