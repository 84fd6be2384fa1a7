import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useLayout } from '../../theme';
import { Column, FLOATING_CLEARANCE, Screen } from '../../widgets';
import { UnreadChats } from '../Messages/sections/UnreadChats';
import { PendingUploads } from '../Uploads/sections/PendingUploads';
import { DaySections } from './sections/DaySections';
import { FirstSteps } from './sections/FirstSteps';
import { Greeting, HomeBar } from './sections/Greeting';
import { MenuTiles } from './sections/MenuTiles';
import { MyTasks } from './sections/MyTasks';
import { TakePhotoButton } from './sections/TakePhotoButton';

export const HomeScreen = () => {
  const styles = useStyles();
  const { width } = useLayout();
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_CLEARANCE;
  const twoColumns = width >= 1100;
  return (
    <Screen header={<HomeBar />} floating={<TakePhotoButton />}>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <Greeting />
        <View style={[styles.page, twoColumns && styles.columns]}>
          <Column gap={space.md} grow={twoColumns}>
            <FirstSteps />
            <PendingUploads />
            <DaySections />
            <UnreadChats />
            <MyTasks />
          </Column>
          <View style={twoColumns && styles.aside}>
            <MenuTiles />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

const useStyles = makeStyles(() => ({
  page: {
    width: '100%',
    maxWidth: 1120,
    alignSelf: 'center',
    padding: space.md,
    gap: space.md,
  },
  columns: { flexDirection: 'row', padding: space.xl, gap: space.xl },
  aside: { width: 380 },
}));
