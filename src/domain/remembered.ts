/** For what costs far more to make than to use. */
export function remembered<Input, Made>(make: (input: Input) => Made): (input: Input) => Made {
  const all = new Map<string, Made>();
  return (input) => {
    const key = JSON.stringify(input);
    const made = all.get(key) ?? make(input);
    all.set(key, made);
    return made;
  };
}
