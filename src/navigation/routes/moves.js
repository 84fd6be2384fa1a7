export const moveRoutes = [
  {
    name: 'RainDay',
    path: 'moves/rain-day',
    title: 'Rain day',
    allow: 'dispatch.manage',
    load: () =>
      import('../../features/Moves/RainDayScreen').then(m => m.RainDayScreen),
  },
  {
    name: 'SickDay',
    path: 'moves/cover',
    title: 'Find cover',
    allow: 'dispatch.manage',
    load: () =>
      import('../../features/Moves/SickDayScreen').then(m => m.SickDayScreen),
  },
  {
    name: 'CopyBookings',
    path: 'moves/copy',
    title: 'Copy bookings',
    allow: 'dispatch.manage',
    load: () =>
      import('../../features/Moves/CopyBookingsScreen').then(
        m => m.CopyBookingsScreen,
      ),
  },
  {
    name: 'MoveHistory',
    path: 'moves/history',
    title: 'History of moves',
    allow: 'dispatch.manage',
    load: () =>
      import('../../features/Moves/MoveHistoryScreen').then(
        m => m.MoveHistoryScreen,
      ),
  },
  {
    name: 'Clashes',
    path: 'clashes',
    title: 'Open clashes',
    allow: 'dispatch.read',
    load: () =>
      import('../../features/Clashes/ClashesScreen').then(m => m.ClashesScreen),
  },
  {
    name: 'Answers',
    path: 'answers',
    title: 'To chase',
    allow: 'dispatch.manage',
    load: () =>
      import('../../features/Answers/AnswersScreen').then(m => m.AnswersScreen),
  },
  {
    name: 'Inbox',
    path: 'notices',
    title: 'Notices',
    load: () =>
      import('../../features/Inbox/InboxScreen').then(m => m.InboxScreen),
  },
  {
    name: 'Notice',
    path: 'notices/:noticeId',
    title: 'Notice',
    load: () =>
      import('../../features/Inbox/NoticeScreen').then(m => m.NoticeScreen),
  },
  {
    name: 'CalendarFeed',
    path: 'calendar-feed',
    title: 'Calendar feed',
    load: () =>
      import('../../features/CalendarFeed/CalendarFeedScreen').then(
        m => m.CalendarFeedScreen,
      ),
  },
];
