/** Runs in the page. Overwrites the data file in the preview's IndexedDB file system. */
function writeStoredChunk(base64) {
  return new Promise(resolve => {
    window.indexedDB.open('daynotch-preview').onsuccess = ({ target: { result: database } }) => {
      const store = database.transaction('files', 'readwrite').objectStore('files');
      store.get('index').onsuccess = ({ target: { result: index } }) =>
        store.put(base64, index['/documents/daynotch/data.json'].chunkKeys[0]);
      store.transaction.oncomplete = () => resolve();
    };
  });
}

/** Replaces the content of the existing data file with `text`, and relaunches the app. */
async function relaunchWithDataFile(page, text) {
  await page.evaluate(writeStoredChunk, btoa(text));
  await page.reload();
}

module.exports = { relaunchWithDataFile };
