export function splitIntoBatches(values, batchSize) {
  const batchCount = Math.ceil(values.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function moveValue(values, fromIndex, toIndex) {
  const movedValues = [...values];
  movedValues.splice(toIndex, 0, ...movedValues.splice(fromIndex, 1));
  return movedValues;
}
