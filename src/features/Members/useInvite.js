import { useState } from 'react';
import { useIssueCode } from '../../data/members';
import { attempt } from '../../widgets';
import { InvitationSheet } from './sections/InvitationSheet';

/** `invite(person)` issues a code and shows it; render `sheet`. */
export const useInvite = () => {
  const issueCode = useIssueCode();
  const [issued, setIssued] = useState(null);
  const invite = person =>
    attempt(async () =>
      setIssued({ person, invitation: await issueCode.run(person.id) }),
    );
  return {
    invite,
    busy: issueCode.busy,
    offerAfterAdding: (person, { password }) =>
      person.email && !password
        ? { label: 'Invite', onPress: () => invite(person) }
        : undefined,
    sheet: issued && (
      <InvitationSheet {...issued} onClose={() => setIssued(null)} />
    ),
  };
};
