import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFirstSteps } from '../../../data/firstSteps';
import { makeStyles, space } from '../../../theme';
import { Card, ListRow, ProgressBar } from '../../../widgets';

const STEPS = [
  {
    key: 'people',
    icon: 'people-outline',
    title: 'Add your people',
    subtitle: 'Site staff and partners, with or without an account',
    to: ['Members', { tab: 'people' }],
  },
  {
    key: 'vehicles',
    icon: 'car-outline',
    title: 'Add a vehicle',
    subtitle: 'So that no van is booked twice',
    to: ['Members', { tab: 'vehicles' }],
  },
  {
    key: 'projects',
    icon: 'briefcase-outline',
    title: 'Create a project',
    subtitle: 'It holds the schedule, crew and photos',
    to: ['ProjectEdit'],
  },
  {
    key: 'events',
    icon: 'calendar-outline',
    title: 'Book a crew',
    subtitle: 'They see it on their own Home',
    to: ['Calendar'],
  },
];

export const FirstSteps = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { done, putAway } = useFirstSteps();
  if (!done) return null;
  const count = STEPS.filter(({ key }) => done[key]).length;
  return (
    <Card
      flush
      title={`Get started: ${count} of ${STEPS.length} done`}
      action={{ label: 'Hide', onPress: putAway }}
    >
      <View style={styles.progress}>
        <ProgressBar
          label="First steps done"
          value={(100 * count) / STEPS.length}
        />
      </View>
      {STEPS.map(({ key, to, ...step }, index) => (
        <ListRow
          key={key}
          chevron
          last={index === STEPS.length - 1}
          {...step}
          {...(done[key] && {
            icon: 'checkmark',
            tone: 'success',
            subtitle: 'Done',
          })}
          onPress={() => navigation.navigate(...to)}
        />
      ))}
    </Card>
  );
};

const useStyles = makeStyles(() => ({
  progress: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
