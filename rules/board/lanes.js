import { indexById } from '../collections.js';
import { resourcesOf } from '../crew.js';
import { fold } from '../text.js';
import { clockOf, describeMinutes, joined } from '../timeline/words.js';
import { spansOverlap } from '../timeline/lanes.js';

import { daysOf, minutesIn, zonesOf } from './freeTime.js';
import { DAY_MINUTES, onAxis, placeInPeriod } from './period.js';
import {
  NOBODY_LANE,
  NO_PROJECT,
  firmLane,
  personLane,
  projectLane,
  vehicleLane,
} from './subjects.js';

export const BOARD_VIEWS = {
  all: 'Everyone',
  people: 'People',
  partners: 'Partners',
  vehicles: 'Vehicles',
  projects: 'Projects',
};

const fileUnder = (items, keysOf) => {
  const files = new Map();
  for (const item of items) {
    for (const key of keysOf(item.record)) {
      if (files.has(key)) files.get(key).push(item);
      else files.set(key, [item]);
    }
  }
  return key => files.get(key) ?? [];
};

const laneIdsOf = event => [
  ...resourcesOf(event),
  event.firm_id ?? (event.user_ids.length === 0 ? NOBODY_LANE.id : null),
  event.project_id ?? NO_PROJECT,
];

const hoursOf = ({ start, end }) => {
  const [from, to] = [start, end].map(
    minute => ((minute % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES,
  );
  return from === 0 && to === 0 ? 'All day' : `${clockOf(from)}–${clockOf(to)}`;
};

/** What every bar of one booking shares, in whichever lane. */
const bookingOf = ({ record: event, start, end }, period, editable) => {
  const shown = onAxis(period, { start, end });
  const byMinute = editable && period.span === 'day';
  const hours = hoursOf({ start, end });
  const day = period.days[Math.floor(start / DAY_MINUTES)];
  const date = day?.label ?? 'began earlier';
  return {
    id: event.id,
    event,

    hours,
    summary: joined([event.title, event.project_name, date, hours], ', '),
    ...shown,
    canMove: editable,
    canResizeStart: byMinute && shown.start === start,
    canResizeEnd: byMinute && shown.end === end,
  };
};

const clashesIn = (event, lane) =>
  event.conflicts.some(
    ({ user_id, vehicle_id }) =>
      !lane.exclusive || (user_id ?? vehicle_id) === lane.id,
  );

const laneOf = (resource, board) => {
  const { bookingsOf, absencesOf, period, editable, known } = board;
  const bookings = bookingsOf(resource.id);
  const bars = bookings.map(({ record, booking }) => {
    const clash = clashesIn(record, resource);
    return {
      clash,
      laneKind: resource.kind,
      title:
        resource.kind === 'project'
          ? record.title
          : (record.project_name ?? record.title),
      userId: resource.kind === 'person' ? resource.id : undefined,
      label: `${resource.title}: ${booking.summary}${clash ? ', clash' : ''}`,
      ...booking,
    };
  });
  const lane = {
    ...resource,
    label: `Actions for ${resource.title}`,
    open: editable && known,
    bars,
    warning: bars.some(bar => bar.clash),
    detail: resource.note,
  };
  if (!resource.exclusive || !known) return lane;
  const days = daysOf(bookings, absencesOf(resource.id), period);
  const booked = minutesIn(days.flatMap(day => day.busy));
  const offWord = resource.kind === 'vehicle' ? 'Out of service' : 'Off';
  const zones = zonesOf(days, period, offWord);
  const load = booked > 0 && describeMinutes(booked);
  return {
    ...lane,
    days,
    // What a partner does for other clients is unknown, so they are never called free.
    zones: resource.partner ? zones.filter(zone => zone.kind === 'off') : zones,
    detail: load || resource.note,
    longDetail: joined([load, resource.note], ' · '),
  };
};

const projectsOn = (events, projects) => {
  const booked = events.map(event => ({
    id: event.project_id,
    name: event.project_name,
  }));
  return [...indexById([...booked, ...projects]).values()].sort(
    (a, b) => Number(!a.id) - Number(!b.id) || a.name.localeCompare(b.name),
  );
};

/**
 * Every lane that the board can show, by section. Somebody who is off the board
 * or no longer active still has a lane while they hold a booking in the period.
 * Until the bookings are `known`, nobody is shown as free.
 */
export const boardSections = (records, period, { editable, known = true }) => {
  const { events, absences, people, firms, vehicles, projects } = records;
  const placed = placeInPeriod(events, period).map(item => ({
    ...item,
    booking: bookingOf(item, period, editable),
  }));
  const bookingsOf = fileUnder(placed, laneIdsOf);
  const absencesOf = fileUnder(placeInPeriod(absences, period), absence => [
    absence.user_id ?? absence.vehicle_id,
  ]);
  const board = { bookingsOf, absencesOf, period, editable, known };
  const lanes = resources => resources.map(each => laneOf(each, board));
  const isBooked = ({ id }) => bookingsOf(id).length > 0;
  const firmsById = indexById(firms);
  const shownPeople = people
    .filter(person => (person.active && person.on_board) || isBooked(person))
    .map(person => personLane(person, firmsById.get(person.firm_id)));

  return {
    people: lanes([
      ...[NOBODY_LANE].filter(isBooked),
      ...shownPeople.filter(person => !person.partner),
    ]),
    partners: lanes([
      ...firms.map(firmLane),
      ...shownPeople.filter(person => person.partner),
    ]),
    vehicles: lanes(
      vehicles.filter(each => each.active || isBooked(each)).map(vehicleLane),
    ),
    projects: lanes(projectsOn(events, projects).map(projectLane)),
  };
};

/** The lanes of one view under their headings, narrowed to those that match `search`. */
export const boardLanes = (sections, view, search) => {
  const wanted = fold(search.trim());
  const matches = lane =>
    fold(`${lane.title} ${lane.note ?? ''}`).includes(wanted);
  const found = lanes => (wanted ? lanes.filter(matches) : lanes);
  if (view !== 'all') return found(sections[view]);
  return ['people', 'vehicles', 'partners'].flatMap(section => {
    const lanes = found(sections[section]);
    // The first section needs no heading: the rows under the corner are people.
    const heading = { id: section, heading: true, title: BOARD_VIEWS[section] };
    return lanes.length > 0 && section !== 'people'
      ? [heading, ...lanes]
      : lanes;
  });
};

/** 'off', 'busy' or 'free' during some spans of minutes; undefined where the board cannot tell. */
export const standingIn = (lane, spans) => {
  if (!lane.days || spans.length === 0) return undefined;
  const meets = part =>
    lane.days.some(day =>
      day[part].some(taken => spans.some(span => spansOverlap(taken, span))),
    );
  return ['off', 'busy'].find(meets) ?? (lane.partner ? undefined : 'free');
};
