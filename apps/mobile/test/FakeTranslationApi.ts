import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { ApiSchemas } from '../src/api/types';
import { getLocalDate } from '../src/locales/dates';

const HOUR_MS = 60 * 60 * 1000;
const PERIOD_HOURS = { pass7: 168, monthly: 720 };
const FREE_ENTITLEMENT = { tier: 'free', source: null, expiresAt: null } as const;

export const POLITE_OUTPUT = {
  korean: '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 감사해요.',
  gloss: 'Happy birthday, from my heart!\nThank you for sharing good music.',
};
const SHORTER_OUTPUT = { korean: '생일 축하드려요!', gloss: 'Happy birthday!' };
const PLAIN_OUTPUT = {
  korean: '생일 축하해.\n당신의 음악에 감사합니다.',
  gloss: 'Happy birthday.\nThank you for your music.',
};

function createErrorResponse(error: Omit<ApiSchemas['Error'], 'message'>) {
  return Response.json({ message: error.code, ...error }, { status: 400 });
}

/** Answers the quota, translation and entitlement routes for one subject, as openapi.yaml describes. */
export class FakeTranslationApi {
  usedCount = 0;
  entitlement: ApiSchemas['Entitlement'] = FREE_ENTITLEMENT;
  /** The error of every request to the AI engine. */
  aiError: Omit<ApiSchemas['Error'], 'message'> | null = null;
  receiptErrorCode: ApiSchemas['ErrorCode'] | null = null;
  /** Counts and stores each translation, then fails like a dropped connection. */
  isResponseLost = false;
  private readonly resultsByKey = new Map<string | null, object>();
  private engineCompletion = Promise.resolve();

  constructor(private readonly services: FakeServices) {
    const { apiTransport } = services;
    apiTransport.setHandler('GET /quota', () => Response.json(this.getQuota()));
    apiTransport.setHandler('POST /translate', (request) => this.translateMessage(request));
    apiTransport.setHandler('POST /entitlement', (request) => this.submitReceipt(request));
  }

  /** Holds every translation until the returned function is called. */
  pauseEngine() {
    let resumeEngine;
    this.engineCompletion = new Promise((resolve) => {
      resumeEngine = resolve;
    });
    return resumeEngine;
  }

  getTranslateRequests() {
    return this.services.apiTransport.getRequests('POST /translate');
  }

  getIdempotencyKeys() {
    return this.getTranslateRequests().map(({ headers }) => headers.get('Idempotency-Key'));
  }

  getQuota(): ApiSchemas['Quota'] {
    return {
      day: getLocalDate(this.services.clock.getNow()),
      used: this.usedCount,
      limit: this.entitlement.tier === 'premium' ? 30 : 5,
      entitlement: this.entitlement,
    };
  }

  private async translateMessage(request: Request) {
    const { mode, toneAdjustment, recipient } = await request.json();
    const key = request.headers.get('Idempotency-Key');
    if (!this.resultsByKey.has(key)) {
      if (this.usedCount >= this.getQuota().limit)
        return createErrorResponse({ code: 'quota_exhausted' });
      await this.engineCompletion;
      if (mode === 'ai' && this.aiError) return createErrorResponse(this.aiError);
      const aiOutput = toneAdjustment === 'shorter' ? SHORTER_OUTPUT : POLITE_OUTPUT;
      this.usedCount += 1;
      this.resultsByKey.set(key, {
        ...(mode === 'ai' ? aiOutput : PLAIN_OUTPUT),
        engine: mode,
        recipientHangul: recipient === 'Haneul' ? '하늘' : undefined,
      });
    }
    if (this.isResponseLost) throw new TypeError('Network request failed');
    return Response.json({ ...this.resultsByKey.get(key), quota: this.getQuota() });
  }

  private async submitReceipt(request: Request) {
    if (this.receiptErrorCode) return createErrorResponse({ code: this.receiptErrorCode });
    const { offerId, purchasedAt, lapsed } = JSON.parse((await request.json()).receipt);
    const expiresAt = new Date(Date.parse(purchasedAt) + PERIOD_HOURS[offerId] * HOUR_MS);
    const hasEnded = lapsed || (offerId === 'pass7' && expiresAt <= this.services.clock.getNow());
    this.entitlement = hasEnded
      ? FREE_ENTITLEMENT
      : { tier: 'premium', source: offerId, expiresAt: expiresAt.toISOString() };
    return Response.json(this.entitlement);
  }
}
