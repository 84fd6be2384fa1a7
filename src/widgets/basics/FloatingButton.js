import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, TARGET } from '../../theme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SIZE = 52;

/** Space to leave under scrolling content, so that its last row clears the disc. */
export const FLOATING_CLEARANCE = SIZE + 2 * space.lg;

export const FloatingButton = ({ icon = 'add', label, onPress, actions }) => {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + space.lg;
  const [open, setOpen] = useState(false);
  const choose = action => {
    setOpen(false);
    action.onPress();
  };
  return (
    <>
      {open && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.scrim}
          onPress={() => setOpen(false)}
        />
      )}
      <View style={[styles.corner, { bottom }]}>
        {open &&
          actions.filter(Boolean).map(action => (
            <Touchable
              key={action.label}
              style={styles.action}
              onPress={() => choose(action)}
            >
              <Text variant="label">{action.label}</Text>
              <IconDisc icon={action.icon} size={36} />
            </Touchable>
          ))}
        <Touchable
          label={label}
          aria-expanded={actions ? open : undefined}
          style={styles.disc}
          onPress={actions ? () => setOpen(!open) : onPress}
        >
          <Icon name={open ? 'close' : icon} size={26} tone="onBrand" />
        </Touchable>
      </View>
    </>
  );
};

const useStyles = makeStyles(palette => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  corner: {
    position: 'absolute',
    right: space.lg,
    alignItems: 'flex-end',
    gap: space.md,
  },
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.brand,
    boxShadow: palette.raised,
  },
  action: {
    minHeight: TARGET + space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.pill + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: palette.card,
    boxShadow: palette.raised,
  },
}));
