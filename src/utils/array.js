export function splitIntoBatches(values, batchSize) {
  const batchCount = Math.ceil(values.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
