import { useNavigation } from '@react-navigation/native';
import { useViewer } from '../../data';
import { slotParams } from './reportWords';

/** The viewer's own report opens by its project and date, which works before the server has it. */
export const useOpenReport = () => {
  const navigation = useNavigation();
  const viewer = useViewer();
  return report =>
    report.author_id === viewer.id
      ? navigation.navigate('ReportEdit', slotParams(report))
      : navigation.navigate('Report', { reportId: report.id });
};
