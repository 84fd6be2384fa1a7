import { StyleSheet, View } from 'react-native';
import { cropPlacement, shownSize } from '#rules/crop.js';
import { RemoteImage } from '../device/RemoteImage';
import { PhotoOriginal } from './PhotoOriginal';
import { fitScale, useViewSize } from './useViewSize';

const layOut = (photo, box, fit) => {
  const shown = shownSize(photo, photo.crop);
  const scale = fitScale(shown, box, fit);
  const { angle, centreX, centreY } = cropPlacement(photo, photo.crop);
  return {
    window: { width: shown.width * scale, height: shown.height * scale },
    picture: {
      position: 'absolute',
      left: (centreX - photo.width / 2) * scale,
      top: (centreY - photo.height / 2) * scale,
      width: photo.width * scale,
      height: photo.height * scale,
      transform: [{ rotate: `${angle}deg` }],
    },
  };
};

const CroppedHere = ({ photo, fit, style, ...imageProps }) => {
  const [box, onLayout] = useViewSize();
  const layout = box && layOut(photo, box, fit);
  return (
    <View style={[styles.clip, styles.centre, style]} onLayout={onLayout}>
      {layout && (
        <View style={[styles.clip, layout.window]}>
          <PhotoOriginal photo={photo} style={layout.picture} {...imageProps} />
        </View>
      )}
    </View>
  );
};

/**
 * A photo with its crop. The server's render is used once it exists; until
 * then the original is cut on the device, by the same geometry.
 */
export const PhotoImage = ({
  photo,
  size = 'thumb',
  fit = 'cover',
  ...imageProps
}) => {
  if (!photo.file && !photo.crop_pending) {
    return (
      <RemoteImage
        uri={size === 'thumb' ? photo.thumb_url : photo.image_url}
        contentFit={fit}
        recyclingKey={photo.id}
        {...imageProps}
      />
    );
  }
  return photo.crop ? (
    <CroppedHere photo={photo} fit={fit} {...imageProps} />
  ) : (
    <PhotoOriginal photo={photo} contentFit={fit} {...imageProps} />
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
