import { describeCause } from '#rules/forecast.js';
import { describeStanding } from '#rules/progress.js';
import { formatDate } from '#rules/time.js';
import { Button, Card, Column, IconDisc, Row, Text } from '../../../widgets';
import { useReplanAction } from '../useReplanAction';

const LOOKS = {
  ahead: { icon: 'trending-up', tone: 'success' },
  on_track: { icon: 'checkmark-circle-outline', tone: 'success' },
  late: { icon: 'alert-circle-outline', tone: 'error' },
  finished: { icon: 'checkmark-done', tone: 'success' },
};

const describeFinish = ({
  standing,
  forecast_finish,
  end_date,
  finish_date,
}) => {
  const finish = formatDate(forecast_finish);
  if (standing === 'finished') return `Last day of work ${finish}`;
  return `Forecast ${finish} · ${end_date ? 'due' : 'planned'} ${formatDate(end_date ?? finish_date)}`;
};

export const StandingCard = ({ schedule, children }) => {
  const replan = useReplanAction(schedule);
  const { icon, tone } = LOOKS[schedule.standing];
  return (
    <Card>
      <Row gap={12}>
        <IconDisc icon={icon} tone={tone} size={38} />
        <Column gap={2} grow>
          <Text variant="title" tone={tone}>
            {describeStanding(schedule)}
          </Text>
          {schedule.cause && (
            <Text variant="small">{describeCause(schedule.cause)}</Text>
          )}
          <Text variant="small" tone="soft">
            {describeFinish(schedule)}
          </Text>
        </Column>
        {replan && (
          <Button
            compact
            variant="outline"
            title="Replan"
            label="Replan from today"
            onPress={replan}
          />
        )}
      </Row>
      {children}
    </Card>
  );
};
