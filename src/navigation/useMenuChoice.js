import { useDrawerStatus } from '@react-navigation/drawer';
import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useLayout } from '../theme';

// On a phone a menu choice starts afresh above Home. On a wide screen it is
// stacked, so that the browser's back button returns to the screen before.
const actionFor = (name, [home], wide) =>
  wide || name === 'Home'
    ? CommonActions.navigate(name, undefined, { pop: true })
    : CommonActions.reset({ routes: [home, { name }] });

/** Answers a function that closes the drawer and opens the screen of that name. */
export const useMenuChoice = navigation => {
  const root = useContext(NavigationContainerRefContext);
  const { wide } = useLayout();
  const closed = useDrawerStatus() === 'closed';
  const [choice, setChoice] = useState(null);

  // An open drawer is an entry in the browser's history. Navigating in the same
  // turn as it closes would overwrite the entry of the screen beneath.
  useEffect(() => {
    if (!choice || !closed) return;
    const timer = setTimeout(() => {
      setChoice(null);
      const stack = root.getRootState().routes[0].state;
      root.dispatch({
        ...actionFor(choice, stack.routes, wide),
        target: stack.key,
      });
    });
    return () => clearTimeout(timer);
  }, [choice, closed, root, wide]);

  return name => {
    navigation.closeDrawer();
    setChoice(name);
  };
};
