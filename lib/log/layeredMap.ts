/** Beyond this many changes, one copy of the base is cheaper than copying the changes on every edit. */
export const MAX_LAYER_SIZE = 256;

/** New values by key. An undefined value removes its key. */
export type MapChanges<Value> = ReadonlyMap<string, Value | undefined>;

function applyChanges<Value>(base: ReadonlyMap<string, Value>, changes: MapChanges<Value>): Map<string, Value> {
  const entries = new Map(base);
  changes.forEach((value, key) => (value === undefined ? entries.delete(key) : entries.set(key, value)));
  return entries;
}

/**
 * An immutable map: a shared base with a small layer of changes over it. Deriving a version and comparing two versions
 * cost time in proportion to the layer, so an edit does not get slower as the log grows.
 */
export class LayeredMap<Value> implements ReadonlyMap<string, Value> {
  readonly size: number;

  /** `base` must not be mutated afterwards. */
  constructor(
    private readonly base: ReadonlyMap<string, Value> = new Map(),
    private readonly layer: MapChanges<Value> = new Map(),
  ) {
    let size = base.size;
    layer.forEach((value, key) => (size += Number(value !== undefined) - Number(base.has(key))));
    this.size = size;
  }

  /** Returns the keys whose values are not identical in the two maps. */
  static listChangedKeys<Value>(first: ReadonlyMap<string, Value>, second: ReadonlyMap<string, Value>): string[] {
    if (first instanceof LayeredMap && second instanceof LayeredMap && first.base === second.base) {
      const layerKeys = new Set<string>([...first.layer.keys(), ...second.layer.keys()]);
      return [...layerKeys].filter((key) => first.get(key) !== second.get(key));
    }
    const changedKeys: string[] = [];
    first.forEach((value, key) => second.get(key) !== value && changedKeys.push(key));
    second.forEach((_value, key) => !first.has(key) && changedKeys.push(key));
    return changedKeys;
  }

  withChanges(changes: MapChanges<Value>): LayeredMap<Value> {
    if (changes.size === 0) return this;
    const layer = new Map([...this.layer, ...changes]);
    return layer.size > MAX_LAYER_SIZE
      ? new LayeredMap(applyChanges(this.base, layer))
      : new LayeredMap(this.base, layer);
  }

  get(key: string): Value | undefined {
    return this.layer.has(key) ? this.layer.get(key) : this.base.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  forEach(callback: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    const { base, layer } = this;
    if (layer.size === 0) return base.forEach(callback);
    base.forEach((baseValue, key) => {
      const value = layer.has(key) ? layer.get(key) : baseValue;
      if (value !== undefined) callback(value, key, this);
    });
    layer.forEach((value, key) => value !== undefined && !base.has(key) && callback(value, key, this));
  }

  entries(): MapIterator<[string, Value]> {
    return this.iterate((value, key) => [key, value]);
  }

  keys(): MapIterator<string> {
    return this.iterate((_value, key) => key);
  }

  values(): MapIterator<Value> {
    return this.iterate((value) => value);
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  private iterate<Item>(createItem: (value: Value, key: string) => Item): MapIterator<Item> {
    const items: Item[] = [];
    this.forEach((value, key) => items.push(createItem(value, key)));
    return items.values();
  }
}
