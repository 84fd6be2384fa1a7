import { useNavigation } from '@react-navigation/native';
import { useReports } from '../../../data/reports/queries';
import { FloatingButton, List } from '../../../widgets';
import { ReadingColumn } from '../../../widgets/projects/ReadingColumn';
import { ReportCard } from '../rows/ReportCard';
import { useOpenReport } from '../useOpenReport';

export const ReportsTab = ({ project }) => {
  const navigation = useNavigation();
  const open = useOpenReport();
  const reports = useReports({ project_id: project.id });
  const write = () =>
    navigation.navigate('ReportEdit', { projectId: project.id });
  return (
    <>
      <ReadingColumn>
        <List
          query={reports}
          renderItem={report => (
            <ReportCard
              inProject
              report={report}
              onPress={() => open(report)}
            />
          )}
          empty={{
            icon: 'clipboard-outline',
            title: 'No reports yet',
            message: 'Each day’s work on this project is recorded here.',
            action: { label: 'Write today’s report', onPress: write },
          }}
        />
      </ReadingColumn>
      <FloatingButton label="New report" onPress={write} />
    </>
  );
};
