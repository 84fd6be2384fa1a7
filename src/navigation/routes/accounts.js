export const accountRoutes = [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    menu: { icon: 'home-outline', order: 0 },
    load: () =>
      import('../../features/Home/HomeScreen').then(m => m.HomeScreen),
  },
];
