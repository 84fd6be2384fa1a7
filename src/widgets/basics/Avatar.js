import { View } from 'react-native';
import { filledWith, makeStyles, stylePer, usePalette } from '../../theme';
import { Row } from './Stacks';
import { Text } from './Text';

const initialsOf = name => {
  const letters = name
    .split(/\s+/)
    .map(word => [...word][0])
    .filter(Boolean);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

const hashOf = name =>
  [...name].reduce(
    (hash, letter) => (hash * 31 + letter.codePointAt(0)) % 9973,
    0,
  );

const sized = stylePer(size => ({ width: size, height: size }));

const lettered = stylePer(size => {
  const fontSize = Math.max(12, Math.round(size * 0.36));
  return { fontSize, lineHeight: fontSize + 4 };
});

const Disc = ({ text, size, color, style }) => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.disc, sized(size), filledWith(color), style]}
    >
      <Text
        variant="label"
        tone="onBrand"
        allowFontScaling={false}
        style={lettered(size)}
      >
        {text}
      </Text>
    </View>
  );
};

export const Avatar = ({ name = '', size = 36, style }) => {
  const { series } = usePalette();
  const color = series[hashOf(name) % series.length];
  return (
    <Disc text={initialsOf(name)} size={size} color={color} style={style} />
  );
};

export const AvatarStack = ({ names, max = 4, size = 32 }) => {
  const styles = useStyles();
  const { series } = usePalette();
  return (
    <Row gap={0} role="img" aria-label={names.join(', ')} style={styles.stack}>
      {names.slice(0, max).map((name, index) => (
        <Avatar key={index} name={name} size={size} style={styles.stacked} />
      ))}
      {names.length > max && (
        <Disc
          text={`+${names.length - max}`}
          size={size}
          color={series[series.length - 1]}
          style={styles.stacked}
        />
      )}
    </Row>
  );
};

const useStyles = makeStyles(palette => ({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  stack: { paddingLeft: 4 },
  stacked: { marginLeft: -4, borderWidth: 2, borderColor: palette.card },
}));
