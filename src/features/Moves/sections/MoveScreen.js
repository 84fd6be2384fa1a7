import { countOf } from '#rules/text.js';
import { Banner, Button, Column, Screen, Text } from '../../../widgets';

const Footer = ({ draft, summary, action }) => {
  const clashes = draft.preview.data?.conflicts.length ?? 0;
  const warning =
    clashes > 0 && `${countOf(clashes, 'new clash', 'new clashes')}`;
  return (
    <Column>
      <Text role="status" variant="small" tone="soft" center>
        {summary}
        {warning && (
          <Text variant="label" tone="warning">{` · ${warning}`}</Text>
        )}
      </Text>
      <Button
        title={warning ? `${action} anyway` : action}
        busy={draft.busy}
        disabled={!draft.ready}
        onPress={draft.apply}
      />
    </Column>
  );
};

/** The frame of every move: choices and preview above, what it amounts to and the button below. */
export const MoveScreen = ({ draft, summary, action, children, ...header }) => {
  const { error, refetch } = draft.preview;
  return (
    <Screen
      {...header}
      scroll
      footer={
        <Footer
          draft={draft}
          summary={error?.message ?? summary}
          action={action}
        />
      }
    >
      {children}
      {error && error.status !== 422 && (
        <Banner
          tone="error"
          message={error.message}
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
    </Screen>
  );
};
