import { useCan } from '../../../data';
import {
  ReportsNotSubmitted,
  ReportsToReview,
} from '../../Reports/sections/HomeReports';
import { Assignments } from './Assignments';
import { ChangesToAnswer } from './ChangesToAnswer';
import { DispatchCounts } from './DispatchCounts';
import { OfflineProjects } from './OfflineProjects';

export const DaySections = () => (
  <>
    {useCan()('dispatch.manage') && <DispatchCounts />}
    <ReportsToReview />
    <ChangesToAnswer />
    <Assignments />
    <ReportsNotSubmitted />
    <OfflineProjects />
  </>
);
