import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, space } from '../../../theme';
import { PanZoom } from '../../../widgets/PanZoom/PanZoom';
import { PhotoImage } from '../../../widgets/PhotoImage';
import { PhotoOriginal } from '../../../widgets/PhotoOriginal';
import { StageTag } from '../../../widgets/Stage';
import { useFrameGrab } from '../inputs/useFrameGrab';
import { CropFrame } from './CropFrame';
import { Magnifier } from './Magnifier';
import { TurnedPicture } from './TurnedPicture';

/** The picture under its frame. `ghost` is a photo to line it up with. */
export const CropCanvas = ({
  photo,
  session,
  live,
  view,
  ghost,
  comparing,
  onEdit,
}) => {
  const styles = useStyles();
  const [missing, setMissing] = useState(false);
  const { grab, grip } = useFrameGrab({ session, live, view, onEdit });
  const picture = (
    <TurnedPicture
      photo={photo}
      size={session.size}
      live={live}
      onLoad={() => setMissing(false)}
      onError={() => setMissing(true)}
    />
  );
  const overlay = view.bounds && (
    <>
      <CropFrame view={view} live={live}>
        {ghost && (
          <PhotoImage
            photo={ghost}
            size="full"
            fit="contain"
            style={styles.ghost}
          />
        )}
      </CropFrame>
      <Magnifier view={view} live={live} grip={grip}>
        {picture}
      </Magnifier>
    </>
  );
  return (
    <View style={styles.canvas}>
      <PanZoom view={view} grab={grab} overlay={overlay} testID="crop-canvas">
        {picture}
      </PanZoom>
      {comparing && (
        <View style={styles.compare}>
          <PhotoOriginal
            photo={photo}
            contentFit="contain"
            style={styles.canvas}
          />
          <StageTag style={styles.tag}>Original</StageTag>
        </View>
      )}
      {missing && (
        <StageTag style={styles.tag}>
          The original could not be loaded. Check your connection.
        </StageTag>
      )}
    </View>
  );
};

export const CANVAS_PADDING = space.xl;

const useStyles = makeStyles(palette => ({
  canvas: { flex: 1 },
  ghost: { ...StyleSheet.absoluteFill, opacity: 0.45 },
  compare: {
    ...StyleSheet.absoluteFill,
    padding: CANVAS_PADDING,
    backgroundColor: palette.stage,
  },
  tag: { top: space.sm, alignSelf: 'center' },
}));
