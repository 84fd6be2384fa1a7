import { useNavigationState } from '@react-navigation/native';
import { lazy, Suspense, useMemo, useState } from 'react';
import { useOnline, useViewer } from '../data';
import { reloadPage } from '../device/browserPage';
import { reportError } from '../device/crashReports';
import { EmptyState, ErrorBoundary, Loading, Screen } from '../widgets';
import { PlaceContext } from '../widgets/frame/place';
import { mayOpen, menuFor, ROUTES } from './routes';

const Barred = ({ title, navigation }) => (
  <Screen title={title}>
    <EmptyState
      icon="lock-closed-outline"
      title="Not for your role"
      message="Ask your administrator if you need this screen."
      action={{ label: 'Go to Home', onPress: () => navigation.popTo('Home') }}
    />
  </Screen>
);

// A browser never asks again for code that it failed to fetch, short of a reload.
const NotFetched = ({ title }) => (
  <Screen title={title}>
    <EmptyState
      icon="cloud-download-outline"
      title="This screen did not load"
      message="The connection dropped, or the app has been updated. Reload once you have signal."
      action={{ label: 'Reload', onPress: reloadPage }}
    />
  </Screen>
);

const loadScreen = ({ load, title }) =>
  load().catch(error => {
    if (!reloadPage) throw error;
    reportError(error);
    return () => <NotFetched title={title} />;
  });

/** Loads a route's screen when it is first opened, and tells its frame where it stands. */
const hostFor = entry => {
  const Content = lazy(async () => ({ default: await loadScreen(entry) }));
  return function ScreenHost({ navigation, route }) {
    const viewer = useViewer();
    const online = useOnline();
    const nearRoot = useNavigationState(state =>
      state.routes.slice(0, 2).some(({ key }) => key === route.key),
    );
    // The menu opens a screen bare; a link from another screen says what to show.
    const [bare] = useState(!route.params);
    const place = useMemo(
      () => ({
        fromDrawer: (nearRoot || bare) && Boolean(entry.menu),
        menu: menuFor(viewer),
        online,
      }),
      [nearRoot, bare, viewer, online],
    );
    return (
      <PlaceContext value={place}>
        <ErrorBoundary>
          <Suspense fallback={<Loading />}>
            {mayOpen(viewer, entry) ? (
              <Content navigation={navigation} route={route} />
            ) : (
              <Barred title={entry.title} navigation={navigation} />
            )}
          </Suspense>
        </ErrorBoundary>
      </PlaceContext>
    );
  };
};

export const SCREENS = ROUTES.map(entry => ({
  name: entry.name,
  component: hostFor(entry),
  options: { title: entry.title, ...entry.options },
}));
