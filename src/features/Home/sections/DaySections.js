import { useCan } from '../../../data';
import { useOwnBookings } from '../../../data/events';
import { Assignments } from './Assignments';
import { ChangesToAnswer } from './ChangesToAnswer';
import { DispatchCounts } from './DispatchCounts';

export const DaySections = () => {
  const manages = useCan()('dispatch.manage');
  // Read here so that the Calendar has its copy before the signal goes.
  useOwnBookings();
  return (
    <>
      {manages && <DispatchCounts />}
      <ChangesToAnswer />
      <Assignments />
    </>
  );
};
