export const SAMPLES: {name: string; label: string}[] = [];
