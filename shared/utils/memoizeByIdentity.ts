/** Caches the result of `compute` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Input extends object, Result extends object | string>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
