// A template's tasks carry a `key`, which is what their links point at.
const after = (key, lag_days = 0) => ({
  task_id: key,
  kind: 'finish_start',
  lag_days,
});
const alongside = (key, lag_days = 0) => ({
  task_id: key,
  kind: 'start_start',
  lag_days,
});

const template = (id, name, phases) => ({
  id,
  name,
  tasks: Object.entries(phases).flatMap(([phase, rows]) =>
    rows.map(([key, taskName, duration_days, trade, ...depends_on]) => ({
      key,
      name: taskName,
      phase,
      trade,
      duration_days,
      depends_on,
    })),
  ),
});

const bathroom = template('bathroom', 'Bathroom', {
  'Strip-out': [
    ['protect', 'Protect and isolate', 1, 'General'],
    ['strip', 'Strip out suite and tiles', 2, 'Demolition', after('protect')],
  ],
  'First fix': [
    ['pipes', 'First-fix plumbing', 2, 'Plumbing', after('strip')],
    ['wires', 'First-fix electrics', 1, 'Electrical', after('strip')],
    [
      'board',
      'Board and plaster',
      2,
      'Plastering',
      after('pipes'),
      after('wires'),
    ],
  ],
  Finishes: [
    ['tank', 'Waterproofing', 1, 'Tiling', after('board', 1)],
    ['tile', 'Tiling', 3, 'Tiling', after('tank')],
    ['paint', 'Paint ceiling and trim', 1, 'Painting', after('tile')],
  ],
  'Second fix': [
    ['suite', 'Fit suite and shower', 2, 'Plumbing', after('tile')],
    ['lights', 'Lights and extractor', 1, 'Electrical', after('paint')],
    [
      'snag',
      'Seal, snag and clean',
      1,
      'General',
      after('suite'),
      after('lights'),
    ],
    ['done', 'Handover', 0, null, after('snag')],
  ],
});

const kitchen = template('kitchen', 'Kitchen', {
  'Strip-out': [
    ['protect', 'Protect and isolate', 1, 'General'],
    ['strip', 'Remove old kitchen', 2, 'Demolition', after('protect')],
  ],
  'First fix': [
    ['pipes', 'First-fix plumbing', 2, 'Plumbing', after('strip')],
    ['wires', 'First-fix electrics', 3, 'Electrical', after('strip')],
    [
      'plaster',
      'Plaster walls and ceiling',
      2,
      'Plastering',
      after('pipes'),
      after('wires'),
    ],
  ],
  'Fit-out': [
    ['coat', 'First coat of paint', 1, 'Painting', after('plaster', 2)],
    ['floor', 'Lay flooring', 2, 'Flooring', after('coat')],
    ['units', 'Fit cabinets', 4, 'Carpentry', after('floor')],
    ['measure', 'Worktops measured', 0, null, after('units')],
    ['tops', 'Fit worktops', 1, 'Carpentry', after('measure', 3)],
  ],
  Finishes: [
    ['sink', 'Connect sink and appliances', 1, 'Plumbing', after('tops')],
    ['splash', 'Tile splashback', 2, 'Tiling', after('tops')],
    ['sockets', 'Sockets and lights', 1, 'Electrical', after('splash')],
    ['paint', 'Final decoration', 2, 'Painting', alongside('splash', 1)],
    [
      'snag',
      'Snag and clean',
      1,
      'General',
      after('sink'),
      after('sockets'),
      after('paint'),
    ],
    ['done', 'Handover', 0, null, after('snag')],
  ],
});

const flat = template('flat', 'Whole flat', {
  'Strip-out': [
    ['protect', 'Set up site and protect', 1, 'General'],
    ['strip', 'Strip out', 5, 'Demolition', after('protect')],
    ['walls', 'Build partitions', 4, 'Carpentry', after('strip')],
  ],
  'First fix': [
    ['pipes', 'Plumbing and heating', 5, 'Plumbing', alongside('walls', 2)],
    ['wires', 'Rewire', 6, 'Electrical', alongside('walls', 2)],
    ['windows', 'Replace windows', 3, 'Carpentry', after('walls')],
    [
      'inspect',
      'First-fix inspection',
      0,
      null,
      after('pipes'),
      after('wires'),
    ],
  ],
  'Walls and floors': [
    [
      'board',
      'Insulate and board',
      4,
      'Plastering',
      after('inspect'),
      after('windows'),
    ],
    ['plaster', 'Plaster', 5, 'Plastering', after('board')],
    ['level', 'Level floors', 2, 'Flooring', after('plaster')],
  ],
  'Fit-out': [
    ['tile', 'Waterproof and tile bathroom', 5, 'Tiling', after('level', 2)],
    ['kitchen', 'Fit kitchen', 5, 'Carpentry', after('level', 2)],
    ['doors', 'Doors and skirting', 3, 'Carpentry', after('kitchen')],
    [
      'suite',
      'Second-fix plumbing',
      3,
      'Plumbing',
      after('tile'),
      after('kitchen'),
    ],
    ['sockets', 'Second-fix electrics', 2, 'Electrical', after('kitchen')],
  ],
  Finishes: [
    ['paint', 'Decorate', 6, 'Painting', after('doors'), after('sockets')],
    ['floor', 'Lay flooring', 3, 'Flooring', after('paint')],
    ['snag', 'Snag and clean', 2, 'General', after('floor'), after('suite')],
    ['done', 'Handover', 0, null, after('snag')],
  ],
});

export const SHIPPED_TEMPLATES = [bathroom, kitchen, flat];
