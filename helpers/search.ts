const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Finds each typed word anywhere, whatever its case or accents. */
export const matcherOf = (query: string) => {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return (text: string) => {
    const searched = words.length > 0 ? folded(text) : '';
    return words.every(word => searched.includes(word));
  };
};
