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
