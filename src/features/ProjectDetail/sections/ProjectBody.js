import { useNavigation, useRoute } from '@react-navigation/native';
import { Column, ErrorBoundary, TabStrip } from '../../../widgets';
import { TABS } from '../tabs';
import { ProjectSummary } from './ProjectSummary';

/** The route's `tab` chooses the tab; a `pane` alone opens the swipe area. */
export const ProjectBody = ({ project }) => {
  const navigation = useNavigation();
  const { pane, tab = pane && 'files' } = useRoute().params ?? {};
  const { key, Body } = TABS.find(one => one.key === tab) ?? TABS[0];
  return (
    <>
      <ProjectSummary project={project} />
      <TabStrip
        tabs={TABS}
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
