import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../widgets';

export const NoLanes = ({ view, searching, editable }) => {
  const navigation = useNavigation();
  if (searching) {
    return (
      <EmptyState
        icon="search"
        title="No lane matches"
        message="Try fewer letters."
      />
    );
  }
  const [message, label, route] =
    view === 'projects'
      ? [
          'Active projects and those with bookings get a lane.',
          'Go to projects',
          'Projects',
        ]
      : [
          'Firms, vehicles and people marked “On the board” each get a lane.',
          'Add people and vehicles',
          'Members',
        ];
  return (
    <EmptyState
      icon="grid-outline"
      title="No lanes yet"
      message={message}
      action={editable && { label, onPress: () => navigation.navigate(route) }}
    />
  );
};
