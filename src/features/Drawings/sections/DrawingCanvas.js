import { StyleSheet, View } from 'react-native';
import { surfaceStyles } from '../../../device/surfaceStyles';
import { makeStyles } from '../../../theme';
import { PanZoom } from '../../../widgets/PanZoom/PanZoom';
import { useRestingView } from '../useRestingView';
import { MarkupLayer } from './MarkupLayer';
import { SketchOverlay } from './SketchOverlay';
import { TileLayer } from './TileLayer';

/** The page's tiles and its markup under one transform. */
export const DrawingCanvas = ({ drawing, view, layers, marking }) => {
  const styles = useStyles();
  const boxes = useRestingView(view);
  const { grab } = marking.sketch;
  const page = boxes && <TileLayer drawing={drawing} {...boxes} />;
  const overlay = boxes && (
    <SketchOverlay view={view} marking={marking} color={layers.color}>
      {page}
    </SketchOverlay>
  );
  return (
    <View
      style={[styles.desk, grab ? surfaceStyles.aimed : surfaceStyles.movable]}
    >
      <PanZoom
        view={view}
        grab={grab}
        overlay={overlay}
        testID="drawing-canvas"
      >
        <View style={styles.paper} testID="drawing-page" />
        {page}
        {boxes && <MarkupLayer figures={layers.figures} drawn={boxes.drawn} />}
      </PanZoom>
    </View>
  );
};

const useStyles = makeStyles(palette => ({
  desk: { flex: 1, backgroundColor: palette.hairline },
  paper: { ...StyleSheet.absoluteFill, backgroundColor: palette.onStage },
}));
