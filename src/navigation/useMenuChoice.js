import { useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLayout } from '../theme';

// On a phone a menu choice starts afresh above Home. On a wide screen it is
// stacked, so that the browser's back button returns to the screen before.
const actionFor = (name, stack, wide) =>
  wide || !stack?.key || name === 'Home'
    ? CommonActions.navigate('Main', { screen: name, pop: true })
    : {
        ...CommonActions.reset({ routes: [stack.routes[0], { name }] }),
        target: stack.key,
      };

/** Answers a function that closes the drawer and opens the screen of that name. */
export const useMenuChoice = navigation => {
  const { wide } = useLayout();
  const closed = useDrawerStatus() === 'closed';
  const [choice, setChoice] = useState(null);

  // An open drawer is an entry in the browser's history. Navigating in the same
  // turn as it closes would overwrite the entry of the screen beneath.
  useEffect(() => {
    if (!choice || !closed) return;
    const timer = setTimeout(() => {
      setChoice(null);
      navigation.dispatch(
        actionFor(choice, navigation.getState().routes[0].state, wide),
      );
    });
    return () => clearTimeout(timer);
  }, [choice, closed, navigation, wide]);

  return name => {
    navigation.closeDrawer();
    setChoice(name);
  };
};
