/** What a new company does first. `to` opens the step's form, and `list` what it has added. */
export const STEPS = [
  {
    key: 'people',
    icon: 'people-outline',
    title: 'Add your people',
    subtitle: 'Site staff and partners, with or without an account',
    to: ['Members', { tab: 'people', add: 'people' }],
    list: ['Members', { tab: 'people' }],
  },
  {
    key: 'vehicles',
    icon: 'car-outline',
    title: 'Add a vehicle',
    subtitle: 'So that no van is booked twice',
    to: ['Members', { tab: 'vehicles', add: 'vehicles' }],
    list: ['Members', { tab: 'vehicles' }],
  },
  {
    key: 'projects',
    icon: 'briefcase-outline',
    title: 'Create a project',
    subtitle: 'It holds the schedule, crew and photos',
    to: ['ProjectEdit'],
    list: ['Projects'],
  },
  {
    key: 'events',
    icon: 'calendar-outline',
    title: 'Book a crew',
    subtitle: 'They see it on their own Home',
    to: ['EventEdit'],
    list: ['Calendar'],
  },
];
