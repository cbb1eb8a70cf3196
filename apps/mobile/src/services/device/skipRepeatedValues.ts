/** Returns a listener that forwards a value only if it differs from the previous one. */
export function skipRepeatedValues(listener: (value: boolean) => void): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}
