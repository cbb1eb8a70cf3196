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

/** Returns the usual paper of the region with the ISO 3166-1 code regionCode. */
export function getDefaultPaperId(regionCode: string | null): PaperId {
  return regionCode !== null && US_LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}
