/** The letters of an avatar: two at most, and none from a title. */
export const initialsOf = (name: string) =>
  name
    .replace(/^(dr|ifj|id|özv)\.\s*/i, '')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u)?.[0].toUpperCase() ?? [])
    .slice(0, 2);
