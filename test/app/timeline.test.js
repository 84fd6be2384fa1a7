import { fireEvent, screen } from '@testing-library/react-native';
import { newPlan } from '../support/plans.js';
import { press, setUpApp } from './support/app';

const { standIn, renderApp } = setUpApp();

const MONDAY = '2099-03-02';

let company;
let plan;

beforeEach(async () => {
  company = await standIn.newCompany({ time_zone: 'UTC' });
  plan = await newPlan(company, { name: 'Bath', start_date: MONDAY });
});

// Nothing is measured without a screen, so the chart is told its size.
const open = async at => {
  await renderApp({ as: company.admin, at });
  fireEvent(await screen.findByTestId('timeline'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
};

test('a long Gantt draws only the tasks on screen', async () => {
  for (let n = 1; n <= 40; n++) await plan.add(`Task ${n}`, 2);
  await open(`${plan.path}/gantt`);

  expect(
    await screen.findByLabelText(/^Task 1, 2 Mar – 3 Mar/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Task 40,/)).toBeNull();
});

test('a tray task calls nobody free who is booked on one of its later days', async () => {
  const { admin } = company;
  const [ana] = await Promise.all(
    ['Ana', 'Ben'].map(name =>
      admin.post('/users', { name, role: 'staff', on_board: true }),
    ),
  );
  await plan.add('Tiling', 2);
  await admin.post('/events', {
    title: 'Course',
    user_ids: [ana.id],
    starts_at: '2099-03-03T09:00:00Z',
    ends_at: '2099-03-03T12:00:00Z',
  });
  await open(`/board?date=${MONDAY}&span=day`);

  await press(/^Book Tiling/);
  await screen.findByRole('radio', { name: /^Ben/ });
  const [first, second] = screen.getAllByRole('radio');
  expect(first).toHaveTextContent(/Ben.*Free/);
  expect(second).toHaveTextContent(/Ana.*Busy · Course/);
});

test('the board shows free time, and a booking changes hands from its menu', async () => {
  const { admin } = company;
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map(name =>
      admin.post('/users', { name, role: 'staff', on_board: true }),
    ),
  );
  const event = await admin.post('/events', {
    project_id: plan.id,
    title: 'Tiling',
    user_ids: [ana.id],
    starts_at: `${MONDAY}T08:00:00Z`,
    ends_at: `${MONDAY}T12:00:00Z`,
  });
  await open(`/board?date=${MONDAY}&span=day`);
  expect(await screen.findByText('Free 5 h')).toBeOnTheScreen();

  await press(/^Ana: Tiling/);
  await press('Give to someone else');
  await press(/Ben/, 'radio');

  expect(await screen.findByLabelText(/^Ben: Tiling/)).toBeOnTheScreen();
  expect((await admin.get(`/events/${event.id}`)).user_ids).toEqual([ben.id]);
});
