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
