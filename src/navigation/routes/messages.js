export const messageRoutes = [
  {
    name: 'Messages',
    path: 'messages',
    title: 'Messages',
    menu: { icon: 'chatbubbles-outline', order: 55 },
    load: () =>
      import('../../features/Messages/MessagesScreen').then(
        m => m.MessagesScreen,
      ),
  },
  {
    name: 'Chat',
    path: 'projects/:projectId/chat',
    title: 'Chat',
    load: () =>
      import('../../features/Messages/ChatScreen').then(m => m.ChatScreen),
  },
  {
    name: 'MessagePhotos',
    path: 'messages/:messageId/photos',
    title: 'Photo',
    options: { gestureEnabled: false },
    load: () =>
      import('../../features/Messages/MessagePhotosScreen').then(
        m => m.MessagePhotosScreen,
      ),
  },
];
