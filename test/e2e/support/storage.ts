/** Every key and value of the phone's storage, which is IndexedDB here. */
export const storedOn = phone =>
  phone.page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const stored = [];
    for (const {name} of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const reads = [store.getAllKeys(), store.getAll()];
        stored.push(await Promise.all(reads.map(resultOf)));
      }
    }
    return JSON.stringify(stored);
  });
