const putInBrowser = ([database, table, key, value]) =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore(table);
    opening.onerror = reject;
    opening.onsuccess = () => {
      const writing = opening.result.transaction(table, 'readwrite');
      writing.objectStore(table).put(value, key);
      writing.oncomplete = resolve;
    };
  });

/** Leaves a client's session where the app keeps it, then opens an address of the app. */
export const openSignedIn = async (page, url, { token, user }, path = '/') => {
  await page.goto(`${url}/app/icon.svg`);
  await page.evaluate(putInBrowser, [
    'renosite-vault',
    'secrets',
    'token',
    token,
  ]);
  await page.evaluate(putInBrowser, [
    'renosite',
    'values',
    'session',
    JSON.stringify({ user }),
  ]);
  await page.goto(`${url}/app${path}`);
  return page;
};
