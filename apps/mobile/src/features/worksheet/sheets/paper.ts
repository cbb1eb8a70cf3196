export const PAPER_IDS = ['a4', 'letter'] as const;

export type PaperId = (typeof PAPER_IDS)[number];

/** A size in millimetres. */
export interface PrintSize {
  width: number;
  height: number;
}

export const PAPER_SIZES: Record<PaperId, PrintSize> = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

const US_LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));
const REGION_PATTERN = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2})\b/i;

/** Returns the paper of the first of languageTags that names a country, or A4 if none does. */
export function getDefaultPaperId(languageTags: string[]): PaperId {
  const region = languageTags.map((tag) => REGION_PATTERN.exec(tag)?.[1]).find(Boolean);
  return region && US_LETTER_REGIONS.has(region.toUpperCase()) ? 'letter' : 'a4';
}
