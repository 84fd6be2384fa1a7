import { StyleSheet } from 'react-native';
import { sameCrop } from '#rules/crop.js';
import { formatInstant } from '#rules/time.js';
import { useCompany } from '../../../data';
import { useCropHistory } from '../../../data/photos/queries';
import { radius } from '../../../theme';
import { Badge, EmptyState, ListRow, Loaded } from '../../../widgets';
import { PhotoImage } from '../../../widgets/PhotoImage';

const HistoryRow = ({ photo, crop, current, onRestore, ...words }) => (
  <ListRow
    {...words}
    left={
      <PhotoImage
        photo={{ ...photo, crop, crop_pending: true }}
        fit="contain"
        style={styles.thumb}
      />
    }
    right={sameCrop(photo, crop, current) && <Badge label="In the frame" />}
    onPress={() => onRestore(crop)}
  />
);

const describe = crop =>
  [
    `${crop.w} × ${crop.h}`,
    crop.rotation && `turned ${crop.rotation}°`,
    crop.straighten && `straightened ${crop.straighten}°`,
  ]
    .filter(Boolean)
    .join(', ');

const SavedCrops = props => {
  const zone = useCompany().time_zone;
  return (
    <Loaded query={useCropHistory(props.photo)}>
      {({ items }) =>
        items.map(({ crop, at, by }, index) => (
          <HistoryRow
            key={index}
            {...props}
            crop={crop}
            title={crop ? describe(crop) : 'Reset to the original'}
            subtitle={`${by?.name ?? 'Someone'} · ${formatInstant(at, zone)}`}
          />
        ))
      }
    </Loaded>
  );
};

/** Every saved crop and who made it. Choosing one puts it in the frame. */
export const CropHistory = props =>
  props.photo.file ? (
    <EmptyState
      icon="time-outline"
      title="No history yet"
      message="It starts once this photo has uploaded."
    />
  ) : (
    <>
      <SavedCrops {...props} />
      <HistoryRow
        {...props}
        crop={null}
        title="Original"
        subtitle={`${props.photo.width} × ${props.photo.height}, always kept`}
        last
      />
    </>
  );

const styles = StyleSheet.create({
  thumb: { width: 56, height: 56, borderRadius: radius.sm },
});
