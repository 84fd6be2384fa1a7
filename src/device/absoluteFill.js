import { StyleSheet } from 'react-native';

// React Native 0.86 dropped this name, which the gallery, calendars and rneui still read on load.
StyleSheet.absoluteFillObject ??= StyleSheet.absoluteFill;
