/**
 * One way to write a jamo: an SVG path per taught stroke. A path has a second subpath where the
 * form lifts the pen within that stroke. In a list of forms, the first is the taught one.
 */
export type Form = string[];

/** Returns every concatenation of one alternative per part, starting with all the first ones. */
export function combineAlternatives<Item>(parts: Item[][][]): Item[][] {
  return parts.reduce((prefixes, alternatives) =>
    prefixes.flatMap((prefix) => alternatives.map((alternative) => prefix.concat(alternative))),
  );
}
