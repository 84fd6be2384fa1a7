import { useImperativeHandle } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { uriOf } from './filePaths';

/** The live view. `ref.capture({flash})` gives a JPEG; `onReady({hasFlash})` says that it may be called. */
export const CameraView = ({ ref, active, style, onReady, onError }) => {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    // Asking for speed is an error on the many Android cameras that lack it.
    qualityPrioritization: device?.supportsSpeedQualityPrioritization
      ? 'speed'
      : 'balanced',
  });

  useImperativeHandle(
    ref,
    () => ({
      capture: async ({ flash }) => {
        const flashMode = device.hasFlash ? flash : 'off';
        const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
        return { uri: uriOf(filePath), name: 'shot.jpg', type: 'image/jpeg' };
      },
    }),
    [device, output],
  );

  return device ? (
    <Camera
      style={style}
      device={device}
      outputs={[output]}
      isActive={active}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={() => onError('unavailable')}
    />
  ) : null;
};
