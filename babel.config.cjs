// Expo's preset is React Native's plus what expo-image, zod and worklets need.
module.exports = { presets: ['babel-preset-expo'] };
