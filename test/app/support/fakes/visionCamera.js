import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { jpeg } from '../../../support/pictures.js';
import { phone } from '../phone';

const device = {
  id: 'back',
  hasFlash: true,
  supportsSpeedQualityPrioritization: false,
};

let scene;

const output = {
  capturePhotoToFile: async settings => {
    phone.shots.push(settings);
    scene ??= jpeg(4032, 3024);
    return { filePath: phone.writeToCache(await scene) };
  },
};

export const useCameraDevice = () => device;

export const usePhotoOutput = ({ qualityPrioritization }) => {
  if (qualityPrioritization === 'speed') {
    throw new Error('This camera does not support speed.');
  }
  return output;
};

export const Camera = ({ isActive, onStarted, style }) => {
  const start = useEffectEvent(onStarted);
  useEffect(() => {
    if (isActive) {
      start();
    }
  }, [isActive]);
  return <View style={style} />;
};
