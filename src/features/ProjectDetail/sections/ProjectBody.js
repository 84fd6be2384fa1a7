import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKeyboardShown } from '../../../device/useKeyboardShown';
import { useLayout } from '../../../theme';
import { Column, ErrorBoundary, TabStrip } from '../../../widgets';
import { NARROW_TABS, TABS } from '../tabs';
import { ProjectSummary } from './ProjectSummary';

/** The route's `tab` chooses the tab; a `pane` alone opens the swipe area. */
export const ProjectBody = ({ project }) => {
  const navigation = useNavigation();
  const { pane, tab = pane && 'files' } = useRoute().params ?? {};
  const { key, Body } = TABS.find(one => one.key === tab) ?? TABS[0];
  const { short, narrow } = useLayout();
  const isCramped = useKeyboardShown() || short;
  return (
    <>
      <Column gap={0} style={isCramped && styles.away}>
        <ProjectSummary project={project} />
      </Column>
      <TabStrip
        tabs={narrow ? NARROW_TABS : TABS}
        value={key}
        onChange={next => navigation.setParams({ tab: next })}
      />
      <Column gap={0} grow role="tabpanel">
        <ErrorBoundary key={key}>
          <Body project={project} />
        </ErrorBoundary>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  // Not `display: 'none'`, which on a phone would take the summary's open sheet with it.
  away: { height: 0, overflow: 'hidden' },
});
