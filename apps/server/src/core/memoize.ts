/** Caching a value for as long as the object it was derived from lives. */

/** Runs `create` once for each `owner`, such as a prepared statement for each connection. */
export function memoizeByOwner<Owner extends object, Value>(
  create: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const valueByOwner = new WeakMap<Owner, Value>();
  return (owner) => {
    const value = valueByOwner.get(owner) ?? create(owner);
    valueByOwner.set(owner, value);
    return value;
  };
}
