import fc from 'fast-check';

import { LayeredMap, MAX_LAYER_SIZE } from './layeredMap';

const keyArbitrary = fc.nat(2 * MAX_LAYER_SIZE).map(String);
const changesArbitrary = fc.array(fc.tuple(keyArbitrary, fc.option(fc.nat(3), { nil: undefined })), {
  maxLength: MAX_LAYER_SIZE,
  size: 'max',
});

/** Checks each version in a series of random changes, beside the same version as a plain Map. */
function checkVersions(
  check: (
    versions: [LayeredMap<number>, LayeredMap<number>],
    models: [Map<string, number>, Map<string, number>],
  ) => void,
) {
  const property = fc.property(fc.array(changesArbitrary, { maxLength: 6 }), (changeLists) => {
    let version = new LayeredMap<number>();
    let model = new Map<string, number>();
    for (const changes of changeLists) {
      const nextVersion = version.withChanges(new Map(changes));
      const nextModel = new Map(model);
      for (const [key, value] of changes) {
        if (value === undefined) nextModel.delete(key);
        else nextModel.set(key, value);
      }
      check([version, nextVersion], [model, nextModel]);
      [version, model] = [nextVersion, nextModel];
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
}

test('has the entries and the size of a Map with the same changes', () => {
  checkVersions(([, version], [, model]) => {
    expect(Object.fromEntries(version)).toEqual(Object.fromEntries(model));
    expect(version.size).toBe(model.size);
  });
});

test('leaves the earlier version unchanged', () => {
  checkVersions(([version], [model]) => expect(Object.fromEntries(version)).toEqual(Object.fromEntries(model)));
});

test('lists exactly the keys that differ between two versions', () => {
  checkVersions((versions, [first, second]) => {
    const expectedKeys = [...new Set([...first.keys(), ...second.keys()])].filter(
      (key) => first.get(key) !== second.get(key),
    );

    expect(LayeredMap.listChangedKeys(...versions).sort()).toEqual(expectedKeys.sort());
  });
});
