import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { sameCrop, tidyCrop } from '#rules/crop.js';
import { editSession, openSession } from '#rules/cropEditor/session.js';
import { editPhoto } from '../../data/photos/actions';
import { toast, useGoBack, useLeaveGuard } from '../../widgets';

const open = photo => ({
  opened: photo,
  session: openSession(photo, photo.crop),
});

const isChanged = ({ opened, session }) =>
  !sameCrop(opened, opened.crop, session.step.crop);

/**
 * An editing session for each photo, and saving them. Each edit is saved against
 * the photo as it was opened, so a crop made elsewhere meanwhile is not overrun.
 */
export const useCropSessions = photos => {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [drafts, setDrafts] = useState(() => photos.map(open));
  const [status, setStatus] = useState('editing');
  const changed = drafts.filter(isChanged);

  useLeaveGuard({ dirty: changed.length > 0 && status !== 'saved' });

  useEffect(() => {
    // The swipe back would take drags meant for the left handles.
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  useEffect(() => {
    if (status === 'saved') goBack();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- leave once only
  }, [status]);

  /** Edits the photo at `index`, or every photo when there is none. */
  const edit = useCallback(
    (action, index) =>
      setDrafts(all =>
        all.map((draft, at) =>
          index === undefined || at === index
            ? { ...draft, session: editSession(draft.session, action) }
            : draft,
        ),
      ),
    [],
  );

  const save = async () => {
    setStatus('saving');
    try {
      for (const { opened, session } of changed) {
        await editPhoto(opened, { crop: tidyCrop(opened, session.step.crop) });
      }
      setStatus('saved');
    } catch (error) {
      setStatus('editing');
      toast.error(error);
    }
  };

  return {
    drafts: drafts.map(({ opened, session }) => ({
      // A photo that uploads while it is open moves from the device to the server.
      photo: photos.find(({ id }) => id === opened.id) ?? opened,
      session,
    })),
    changedCount: changed.length,
    saving: status !== 'editing',
    edit,
    save,
    cancel: goBack,
  };
};
