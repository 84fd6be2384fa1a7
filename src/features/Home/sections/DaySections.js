import { useCan } from '../../../data';
import { Assignments } from './Assignments';
import { ChangesToAnswer } from './ChangesToAnswer';
import { DispatchCounts } from './DispatchCounts';
import { OfflineProjects } from './OfflineProjects';

export const DaySections = () => (
  <>
    {useCan()('dispatch.manage') && <DispatchCounts />}
    <ChangesToAnswer />
    <Assignments />
    <OfflineProjects />
  </>
);
