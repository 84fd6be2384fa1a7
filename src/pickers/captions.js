export const ROLE_LABELS = {
  admin: 'Admin',
  staff: 'Site staff',
  partner: 'Partner',
};

export const joined = parts => parts.filter(Boolean).join(' · ');

export const personCaption = (person, firms) =>
  joined([
    person.firm_name ??
      firms.find(firm => firm.id === person.firm_id)?.name ??
      ROLE_LABELS[person.role],
    person.trades?.join(', '),
  ]);

export const vehicleCaption = ({ plate, capacity }) =>
  joined([
    plate,
    capacity && `${capacity} ${capacity === 1 ? 'seat' : 'seats'}`,
  ]);
