import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { phone } from '../phone';
import { makePicture } from '../pictures';

const device = { id: 'back', hasFlash: true };

let scene;

const output = {
  capturePhotoToFile: async settings => {
    phone.shots.push(settings);
    scene ??= makePicture({ width: 4032, height: 3024 });
    return { filePath: phone.writeToCache(await scene) };
  },
};

export const useCameraDevice = () => device;

export const usePhotoOutput = () => output;

export const Camera = ({ isActive, onStarted, style }) => {
  const start = useEffectEvent(onStarted);
  useEffect(() => {
    if (isActive) {
      start();
    }
  }, [isActive]);
  return <View style={style} />;
};
