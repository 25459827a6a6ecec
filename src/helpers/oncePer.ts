/** Works out a result once for each object, for as long as that object lives. Neither may be changed afterwards. */
export const oncePer = <Input extends object, Result>(
  compute: (input: Input) => Result,
): ((input: Input) => Result) => {
  const known = new WeakMap<Input, Result>();
  return (input) => {
    const found = known.get(input);
    if (found !== undefined) return found;
    const result = compute(input);
    known.set(input, result);
    return result;
  };
};

/** The same for an object and some plain values, of which only the last are remembered. */
export const lastPer = <
  Input extends object,
  Rest extends (string | number)[],
  Result,
>(
  compute: (input: Input, ...rest: Rest) => Result,
): ((input: Input, ...rest: Rest) => Result) => {
  const known = new WeakMap<Input, { key: string; result: Result }>();
  return (input, ...rest) => {
    const key = rest.join();
    const found = known.get(input);
    if (found?.key === key) return found.result;
    const result = compute(input, ...rest);
    known.set(input, { key, result });
    return result;
  };
};
