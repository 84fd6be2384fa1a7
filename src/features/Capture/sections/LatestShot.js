import { View } from 'react-native';
import { countOf } from '#rules/text.js';
import { usePendingCount } from '../../../data/outbox';
import { makeStyles, radius, space, TARGET, usePalette } from '../../../theme';
import { Icon, Text, Touchable } from '../../../widgets';

const describe = ({ addedCount, preparing }, pending) => {
  if (preparing > 0) {
    return `Saving ${countOf(preparing, 'photo')}…`;
  }
  if (addedCount === 0) {
    return 'Photos are kept on this device until they have uploaded.';
  }
  return `${countOf(addedCount, 'photo')} saved · ${pending ? `${pending} to upload` : 'uploaded'}`;
};

/** What has become of this visit's photos, and "Crop now" for the last of them. */
export const LatestShot = ({ intake }) => {
  const styles = useStyles();
  const palette = usePalette();
  const pending = usePendingCount();
  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        tone="onBrand"
        aria-live="polite"
        style={styles.status}
      >
        {describe(intake, pending)}
      </Text>
      {intake.latest && intake.preparing === 0 && (
        <Touchable
          label="Crop now"
          onPress={() => intake.cropNow(intake.latest)}
          style={styles.crop}
        >
          <Icon name="crop-outline" size={18} color={palette.onStage} />
          <Text variant="label" tone="onBrand">
            Crop now
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = makeStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
  },
  status: { flex: 1 },
  crop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill + 2,
    backgroundColor: palette.onBrandTint,
  },
}));
