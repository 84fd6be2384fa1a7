import { StyleSheet, View } from 'react-native';
import { PART_LABELS } from '#rules/schemas/photos.js';
import { space } from '../../../theme';
import { Text } from '../../../widgets';
import { StageNote } from '../../../widgets/Stage';

export const PhotoFacts = ({ photo }) => {
  const facts = [
    PART_LABELS[photo.part],
    photo.uploader?.name,
    photo.crop && `Cropped to ${photo.crop.w} × ${photo.crop.h}`,
  ];
  return (
    <View style={styles.facts}>
      <Text variant="title" tone="onBrand" center numberOfLines={2}>
        {photo.caption || 'No caption'}
      </Text>
      <StageNote center numberOfLines={1}>
        {facts.filter(Boolean).join('  ·  ')}
      </StageNote>
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: 2, paddingHorizontal: space.lg, paddingTop: space.sm },
});
