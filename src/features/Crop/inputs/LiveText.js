import { TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { font, makeStyles } from '../../../theme';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Shows a shared value's text without a React render; only an input can. */
export const LiveText = ({ text, initial, style, testID }) => {
  const styles = useStyles();
  const animatedProps = useAnimatedProps(() => ({ text: text.value }));
  return (
    <AnimatedInput
      animatedProps={animatedProps}
      defaultValue={initial}
      readOnly
      aria-hidden
      tabIndex={-1}
      testID={testID}
      style={[styles.text, style]}
    />
  );
};

const useStyles = makeStyles(palette => ({
  text: {
    ...font(600),
    padding: 0,
    fontSize: 13,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: palette.onStage,
    pointerEvents: 'none',
  },
}));
