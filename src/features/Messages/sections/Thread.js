import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { personKey, readersOf } from '#rules/chat.js';
import { useViewer } from '../../../data';
import {
  useAttachedPhotos,
  useLoadEarlier,
} from '../../../data/messages/queries';
import { font, makeStyles, space, usePalette } from '../../../theme';
import { attempt, Button } from '../../../widgets';
import { Bubble } from '../rows/Bubble';
import { useClock } from '../useClock';

const themeFor = palette => ({
  ...defaultTheme,
  colors: {
    ...defaultTheme.colors,
    background: palette.canvas,
    primary: palette.brandText,
  },
  fonts: {
    ...defaultTheme.fonts,
    dateDividerTextStyle: {
      ...font(600),
      fontSize: 12,
      color: palette.textSoft,
      // Takes back part of the library's fixed gap below a date.
      marginBottom: -space.lg,
    },
  },
});

// All are 'text' to the library, whose own picture bubble cannot send the bearer header.
const toEntry = message => ({
  id: message.id,
  type: 'text',
  text: message.body,
  createdAt: Date.parse(message.sent_at),
  author: { id: personKey(message.sender), firstName: message.sender.name },
  metadata: message,
});

const noComposer = () => null;
const bare = ({ child }) => child;

export const Thread = ({ projectId, messages, receipts }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const palette = usePalette();
  const viewer = useViewer();
  const clock = useClock();
  const earlier = useLoadEarlier(projectId);
  const entries = useMemo(() => messages.map(toEntry), [messages]);
  const photoOf = useAttachedPhotos(
    useMemo(() => messages.flatMap(one => one.attachments), [messages]),
  );

  const oldest = messages.at(-1);
  const isWhole = oldest.seq === 1;
  const loadEarlier = () => attempt(() => earlier.run(oldest));
  const lastOwn = messages.find(message => message.sender_id === viewer.id);

  const openPhoto = ({ id, attachments }, index = 0) =>
    attachments[index] &&
    navigation.navigate('MessagePhotos', { messageId: id, index: `${index}` });

  const renderMessage = ({ metadata: message }, _width, showName) => (
    <Bubble
      message={message}
      photos={message.attachments.map(photoOf)}
      time={clock.time(message.sent_at)}
      readers={
        message.sender_id === viewer.id ? readersOf(message, receipts) : null
      }
      showName={showName}
      namesReaders={message === lastOwn}
      onOpenPhoto={index => openPhoto(message, index)}
    />
  );

  return (
    <Chat
      messages={entries}
      user={viewer}
      theme={themeFor(palette)}
      showUserNames
      usePreviewData={false}
      customBottomComponent={noComposer}
      customDateHeaderText={clock.dayAndTime}
      renderBubble={bare}
      renderTextMessage={renderMessage}
      onMessagePress={({ metadata }) => openPhoto(metadata)}
      isLastPage={isWhole}
      onEndReached={loadEarlier}
      flatListProps={{
        contentContainerStyle: styles.list,
        keyboardShouldPersistTaps: 'handled',
        showsVerticalScrollIndicator: true,
        ListFooterComponent: (
          <View>
            {!isWhole && (
              <Button
                variant="text"
                title="Earlier messages"
                busy={earlier.busy}
                onPress={loadEarlier}
              />
            )}
          </View>
        ),
      }}
    />
  );
};

const useStyles = makeStyles(() => ({
  list: { width: '100%', maxWidth: 840, alignSelf: 'center' },
}));
