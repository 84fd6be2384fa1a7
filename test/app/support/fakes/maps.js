import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const Marker = View;
export const Circle = View;

export default View;
