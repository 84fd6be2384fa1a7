import { useNavigation } from '@react-navigation/native';
import { usePendingCount } from '../../../data/outbox';
import { Badge, ListRow } from '../../../widgets';

export const PendingUploadsRow = () => {
  const navigation = useNavigation();
  const count = usePendingCount();
  return (
    <ListRow
      icon="cloud-upload-outline"
      title="Pending uploads"
      label={`Pending uploads: ${count}`}
      right={
        <Badge label={String(count)} tone={count ? 'warning' : 'neutral'} />
      }
      chevron
      onPress={() => navigation.navigate('Uploads')}
    />
  );
};
