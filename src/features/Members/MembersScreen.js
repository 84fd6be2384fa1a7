import { useFirms, usePeople, useVehicles } from '../../data';
import { Screen, Tabs } from '../../widgets';
import { FirmsPane } from './sections/FirmsPane';
import { PeoplePane } from './sections/PeoplePane';
import { VehiclesPane } from './sections/VehiclesPane';

const activeCount = query =>
  query.data?.filter(record => record.active !== false).length;

export const MembersScreen = ({ navigation, route }) => {
  const tabs = [
    {
      key: 'people',
      title: 'People',
      count: activeCount(usePeople()),
      render: () => <PeoplePane />,
    },
    {
      key: 'firms',
      title: 'Partner firms',
      count: activeCount(useFirms()),
      render: () => <FirmsPane />,
    },
    {
      key: 'vehicles',
      title: 'Vehicles',
      count: activeCount(useVehicles()),
      render: () => <VehiclesPane />,
    },
  ];
  return (
    <Screen title="Members & Vehicles">
      <Tabs
        tabs={tabs}
        value={route.params?.tab}
        onChange={tab => navigation.setParams({ tab })}
      />
    </Screen>
  );
};
