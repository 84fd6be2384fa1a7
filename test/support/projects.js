/** A new project, with the `url` that its routes hang from. */
export const addProject = async (client, fields) => {
  const project = await client.post('/projects', {
    name: 'Job',
    start_date: '2027-03-01',
    ...fields,
  });
  return { ...project, url: `/projects/${project.id}` };
};

/** A new contact, made party to the project. */
export const addParty = async (client, project, fields, link) => {
  const contact = await client.post('/contacts', fields);
  await client.post(`${project.url}/contacts`, {
    contact_id: contact.id,
    ...link,
  });
  return contact;
};

export const namesAt = async (client, url) =>
  (await client.get(url)).items.map(item => item.name);

/** Short ways for an admin to give a project work in March 2027. */
export const workBy = admin => ({
  book: (project, day, ...people) =>
    admin.post('/events', {
      project_id: project.id,
      title: `Day ${day}`,
      starts_at: `2027-03-${day}T08:00:00Z`,
      ends_at: `2027-03-${day}T17:00:00Z`,
      user_ids: people.map(person => person.user.id),
    }),

  addTask: (project, fields) =>
    admin.post('/tasks', {
      project_id: project.id,
      name: 'Tiling',
      duration_days: 2,
      ...fields,
    }),
});
