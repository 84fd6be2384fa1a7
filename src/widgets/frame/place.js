import { useNavigation } from '@react-navigation/native';
import { createContext } from 'react';

/** What the navigator tells each screen's frame: whether the drawer leads here, where else it leads, and whether there is signal. */
export const PlaceContext = createContext({
  fromDrawer: false,
  menu: [],
  online: true,
});

export const useGoBack = () => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home');
};

export const OpenMenuContext = createContext(null);
