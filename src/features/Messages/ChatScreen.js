import { useChat } from '../../data/messages/queries';
import { Screen } from '../../widgets';
import { ChatPane } from './sections/ChatPane';

export const ChatScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const chat = useChat(projectId).data;
  return (
    <Screen
      title={chat?.project_name ?? 'Chat'}
      actions={[
        {
          icon: 'briefcase-outline',
          label: 'Open project',
          onPress: () => navigation.navigate('ProjectDetail', { projectId }),
        },
      ]}
    >
      <ChatPane key={projectId} projectId={projectId} />
    </Screen>
  );
};
