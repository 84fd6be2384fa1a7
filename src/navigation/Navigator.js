import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useOutboxService } from '../data/outbox';
import { makeStyles, useLayout, usePalette } from '../theme';
import { HOME_STATE, linking } from './linking';
import { SCREENS } from './screens';
import { SideMenu } from './SideMenu';
import { useNoticeService } from './useNoticeService';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();

const DOCUMENT_TITLE = {
  formatter: options =>
    [options?.title, 'Renosite'].filter(Boolean).join(' · '),
};

const MainStack = () => {
  const styles = useStyles();
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
    >
      {SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
};

const useNavigationTheme = () => {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...(palette.dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: palette.brand,
        background: palette.canvas,
        card: palette.card,
        text: palette.text,
        border: palette.hairline,
        notification: palette.errorFill,
      },
    }),
    [palette],
  );
};

const renderMenu = props => <SideMenu {...props} />;

/** A drawer round one stack. */
export const Navigator = ({ startsAtHome, onReady }) => {
  const styles = useStyles();
  const { wide } = useLayout();
  const navigationRef = useNavigationContainerRef();
  useOutboxService();
  useNoticeService(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={{
          headerShown: false,
          drawerType: wide ? 'permanent' : 'front',
          drawerStyle: wide ? styles.rail : styles.drawer,
          // The screen's edge belongs to going back, and to the timelines' own panning.
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
};

const useStyles = makeStyles(() => ({
  card: { flex: 1 },
  rail: { width: 236 },
  drawer: { width: 296 },
}));
