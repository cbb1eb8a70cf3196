import type { AddressTerm, Card } from './card';

/** The Korean parts of a card. salutation and signOff are empty when their name is. */
export interface Letter {
  salutation: string;
  body: string;
  signOff: string;
}

type LetterFields = Pick<Card, 'recipient' | 'addressTerm' | 'koreanText' | 'senderName'>;

export const ADDRESS_TERM_WORDS: Record<AddressTerm, string> = {
  nim: '님',
  ssi: '씨',
  oppa: '오빠',
  eonni: '언니',
  nuna: '누나',
  hyeong: '형',
};

// 형 needs a space before it, because names such as 태형 end in it.
const TYPED_ADDRESS_TERM = /( ?(님|씨|오빠|언니|누나)| 형)(께|에게)?$/;

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function composeSalutation(recipient: string, addressTerm: AddressTerm): string {
  if (recipient === '') return '';
  // An address term that is typed as part of the name replaces the selected one.
  const typedWord = TYPED_ADDRESS_TERM.exec(recipient)?.[1].trim();
  const word = typedWord ?? ADDRESS_TERM_WORDS[addressTerm];
  const particle = word === ADDRESS_TERM_WORDS.nim ? '께' : '에게';
  return `${recipient.replace(TYPED_ADDRESS_TERM, '')} ${word}${particle}`.trim();
}

export function composeLetter(card: LetterFields): Letter {
  const senderName = normalizeName(card.senderName).replace(/ 드림$/, '');
  return {
    salutation: composeSalutation(normalizeName(card.recipient), card.addressTerm),
    body: card.koreanText.normalize('NFC').trim(),
    signOff: senderName === '' ? '' : `${senderName} 드림`,
  };
}

/** Returns salutation, body and sign-off on separate lines. Character indexes refer to this text. */
export function getLetterText(card: LetterFields): string {
  const { salutation, body, signOff } = composeLetter(card);
  return [salutation, body, signOff].filter(Boolean).join('\n');
}
