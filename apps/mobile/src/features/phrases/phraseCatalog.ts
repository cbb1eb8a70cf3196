import type englishPhrases from '../../locales/en/phrases.json';
import { type Occasion, OCCASIONS } from '../cards/card';

/** The parts of a letter, in writing order. */
export const PHRASE_SECTIONS = ['opening', 'middle', 'closing'] as const;

export type PhraseSection = (typeof PHRASE_SECTIONS)[number];

/** A key of locales/<tag>/phrases.json, which holds the phrase's source text in that language. */
export type PhraseId = keyof typeof englishPhrases;

export interface Phrase {
  id: PhraseId;
  occasion: Occasion;
  section: PhraseSection;
  /** One sentence in the polite 해요체 speech level. */
  korean: string;
}

type KoreanById = Partial<Record<PhraseId, string>>;

const KOREAN_TEXTS: Record<Occasion, Record<PhraseSection, KoreanById>> = {
  birthday: {
    opening: {
      'birthday-wishes': '생일 진심으로 축하드려요!',
      'birthday-finally': '기다리던 생일이 드디어 왔네요!',
      'birthday-from-afar': '멀리서 생일 축하 인사를 보내요.',
      'birthday-again': '올해도 생일을 축하해 드릴 수 있어서 기뻐요.',
    },
    middle: {
      'birthday-born': '태어나 주셔서 정말 감사해요.',
      'birthday-special-day': '오늘은 저에게도 정말 특별한 날이에요.',
      'birthday-food': '맛있는 음식 많이 드세요!',
      'birthday-soup': '생일 미역국은 드셨어요?',
      'birthday-loved-ones': '사랑하는 사람들과 즐거운 시간 보내세요.',
      'birthday-brighter': '해가 갈수록 더 빛나시네요.',
    },
    closing: {
      'birthday-come-true': '모든 소원이 이루어지길 바랄게요.',
      'birthday-happiest-day': '세상에서 가장 행복한 하루 보내세요!',
      'birthday-laughter': '웃음이 가득한 한 해 보내세요.',
      'birthday-next-year': '내년 생일도 꼭 축하해 드릴게요!',
    },
  },
  comeback: {
    opening: {
      'comeback-wishes': '컴백 정말 축하드려요!',
      'comeback-album': '새 앨범이 드디어 나왔네요!',
      'comeback-waited': '이번 컴백을 손꼽아 기다렸어요.',
      'comeback-on-stage': '무대에서 다시 볼 수 있어서 정말 기뻐요.',
    },
    middle: {
      'comeback-every-day': '신곡을 매일 듣고 있어요.',
      'comeback-every-song': '이번 앨범은 모든 곡이 다 좋아요.',
      'comeback-concept': '이번 콘셉트가 정말 잘 어울리세요.',
      'comeback-video': '뮤직비디오가 한 편의 영화 같아요.',
      'comeback-dance': '새 안무가 정말 멋있어요!',
      'comeback-lyrics': '가사가 마음에 깊이 와닿았어요.',
    },
    closing: {
      'comeback-hard-work': '앨범 준비하느라 정말 고생 많으셨어요.',
      'comeback-first-place': '꼭 1위 하시길 바랄게요!',
      'comeback-promotions': '이번 활동도 다치지 말고 건강하게 마치세요.',
      'comeback-next-stages': '앞으로의 무대도 기대할게요!',
    },
  },
  concert: {
    opening: {
      'concert-best': '공연 정말 최고였어요!',
      'concert-my-country': '제가 사는 나라에 와 주셔서 감사해요.',
      'concert-first': '이번이 제 첫 콘서트예요!',
      'concert-countdown': '콘서트 날이 너무 기다려져요!',
    },
    middle: {
      'concert-live-voice': '라이브로 들으니 목소리가 더 좋아요.',
      'concert-shine': '무대 위에서 정말 빛나세요.',
      'concert-dream': '직접 뵙는 게 제 오랜 꿈이었어요.',
      'concert-heartbeat': '공연 내내 가슴이 두근거렸어요.',
      'concert-light-stick': '객석에서 응원봉을 힘껏 흔들게요!',
      'concert-sing-along': '모든 노래를 큰 소리로 따라 부를게요!',
    },
    closing: {
      'concert-never-forget': '이번 공연을 평생 잊지 못할 거예요.',
      'concert-rest': '공연 끝나고 푹 쉬세요.',
      'concert-tour': '남은 투어도 무사히 마치시길 바랄게요.',
      'concert-next-time': '다음 콘서트에서 또 만나요!',
    },
  },
  thanks: {
    opening: {
      'thanks-letter': '감사한 마음을 전하고 싶어서 편지를 써요.',
      'thanks-music': '항상 좋은 음악 들려주셔서 감사해요.',
      'thanks-fans': '늘 팬들을 아껴 주셔서 감사해요.',
      'thanks-effort': '언제나 최선을 다해 주셔서 감사해요.',
    },
    middle: {
      'thanks-comfort': '불러 주신 노래가 힘들 때 큰 위로가 돼요.',
      'thanks-smile': '덕분에 매일 웃을 수 있어요.',
      'thanks-courage': '덕분에 꿈에 도전할 용기가 생겼어요.',
      'thanks-friends': '덕분에 소중한 친구들이 생겼어요.',
      'thanks-warm-words': '따뜻한 말씀이 저에게 큰 힘이 돼요.',
      'thanks-self-love': '덕분에 저 자신을 사랑하는 법을 배우고 있어요.',
    },
    closing: {
      'thanks-memories': '소중한 추억을 만들어 주셔서 감사해요.',
      'thanks-support': '저도 힘이 되어 드리고 싶어요.',
      'thanks-happiness': '저에게 주신 행복만큼 행복하셨으면 좋겠어요.',
      'thanks-keep-singing': '오래오래 저희 곁에서 노래해 주세요.',
    },
  },
  other: {
    opening: {
      'other-hello': '안녕하세요, 저는 해외에 사는 팬이에요.',
      'other-how-are-you': '요즘 잘 지내고 계세요?',
      'other-first-letter': '처음으로 한국어로 손편지를 써 봐요.',
      'other-my-feelings': '한국어는 아직 서툴지만 제 마음이 전해지면 좋겠어요.',
      'other-anniversary': '데뷔 기념일 축하드려요!',
    },
    middle: {
      'other-studying': '덕분에 한국어를 공부하고 있어요.',
      'other-your-smile': '웃으시는 모습이 정말 좋아요.',
      'other-bias': '언제까지나 제 최애예요!',
      'other-miss-you': '많이 보고 싶어요.',
      'other-meals': '바쁘셔도 식사 꼭 챙겨 드세요.',
      'other-take-it-easy': '너무 무리하지 마세요.',
    },
    closing: {
      'other-health': '늘 건강하세요.',
      'other-cheering': '언제나 응원할게요!',
      'other-waiting': '돌아오시는 날까지 기다릴게요.',
      'other-reading': '제 편지를 읽어 주셔서 감사해요.',
      'other-love': '정말 많이 사랑해요!',
    },
  },
};

function getSectionPhrases(occasion: Occasion, section: PhraseSection): Phrase[] {
  const entries = Object.entries(KOREAN_TEXTS[occasion][section]) as [PhraseId, string][];
  return entries.map(([id, korean]) => ({ id, occasion, section, korean }));
}

/** Every phrase idea, in display order. */
export const PHRASES: readonly Phrase[] = OCCASIONS.flatMap((occasion) =>
  PHRASE_SECTIONS.flatMap((section) => getSectionPhrases(occasion, section)),
);
