// The sheet's drag gesture is live even when turned off, and takes every swipe from a plain ScrollView.
export { ScrollView as SheetScrollView } from 'react-native-actions-sheet';
