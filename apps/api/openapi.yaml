openapi: 3.0.3
info:
  title: Ttobak API
  version: 1.0.0
  description: |
    Translation, daily quota, sign-in, entitlement, card backup, analytics and live updates.

    Every app request carries `X-Install-Id` and, when signed in, `Authorization: Bearer`. The
    *subject* of a request is the user when it has a token, else the install. An invalid token is
    `invalid_session`, never guest access. Lengths count Unicode code points after NFC
    normalization. Request bodies are limited to 16 KiB unless an operation states otherwise.

    Any operation can fail with `invalid_request`, `size_limit_exceeded`, `service_unavailable` or
    `internal_error`. Each operation lists its other error codes; `ErrorCode` gives their statuses.
security:
  - installId: []
  - installId: []
    bearerToken: []
paths:
  /quota:
    get:
      operationId: getQuota
      summary: Get the subject's usage on a local date, and its entitlement
      description: 'Errors: `invalid_local_date`, `invalid_session`.'
      parameters:
        - name: localDate
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LocalDate' }
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Failure' }
  /translate:
    post:
      operationId: translateMessage
      summary: Translate a message into Korean
      description: |
        A success counts one translation; no error counts. The engine has 20 s, so a client should
        wait 30 s. Attempts, failed ones included, are limited to 120 an hour per subject and, by
        default, 6,000 an hour per client IP.

        Errors: `invalid_text`, `invalid_local_date`, `invalid_session`, `quota_exhausted`,
        `rate_limited`, `duplicate_in_flight`, `output_too_long`, `engine_timeout`,
        `engine_refused`, `engine_failed`.
      parameters:
        - name: Idempotency-Key
          in: header
          description: |
            A successful result is stored for 24 h under the subject and this key. A later request
            with the key gets that result, whatever its text and mode, with the current quota. It is
            not counted, and works at 0 left. After an error the key is free for a retry. Use a new
            key after a success or an edit.
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranslateRequest' }
      responses:
        '200':
          description: The translation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranslateResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: sendCode
      summary: E-mail a six-digit sign-in code
      description: |
        The code replaces any earlier one for the address, expires in 10 minutes and allows 5 tries.
        Known and unknown addresses get the same response. Sends are limited to 1 a minute and 10 a
        day per address and, by default, 300 an hour per client IP. A mail that could not be sent is
        `service_unavailable`, and can be retried at once.

        Errors: `invalid_email`, `rate_limited`.
      security:
        - installId: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendCodeRequest' }
      responses:
        '204':
          description: The mail server accepted the message.
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session
      description: |
        Creates the account if the address has none. Merges the install's guest usage on `localDate`
        into the user's (sum, capped at the limit, each translation once), and moves the install's
        purchases and stored results to the user. `Authorization` is ignored.

        Errors: `invalid_code`, `invalid_email`, `invalid_local_date`.
      security:
        - installId: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: The session, valid for 90 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      description: 'The token fails at once. Errors: `invalid_session`.'
      security:
        - { installId: [], bearerToken: [] }
      responses:
        '204':
          description: Signed out.
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account
      description: |
        Removes the user, sessions, codes, quota rows, stored results, backups and the server's copy
        of the receipts. Purchase records stay with the store, so Restore brings Premium back.

        Errors: `invalid_session`.
      security:
        - { installId: [], bearerToken: [] }
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Failure' }
  /entitlement:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and assign its purchase to the subject
      description: |
        Idempotent. A purchase has one owner, so submitting it again from another subject (Restore)
        moves it. An expired or lapsed receipt succeeds, and the result may be the free tier.
        `invalid_receipt` is final; send the receipt again later after any other error.

        Errors: `invalid_receipt`, `invalid_session`, `rate_limited`.
      requestBody:
        required: true
        description: At most 128 KiB.
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200':
          description: The subject's entitlement, from all of its purchases.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Failure' }
  /cards:
    get:
      operationId: listCards
      summary: List the user's card backups and tombstones, ordered by id
      description: 'Errors: `invalid_session`.'
      security:
        - { installId: [], bearerToken: [] }
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, format: uuid }
        - name: limit
          in: query
          description: The page size; 200 when absent.
          schema: { type: integer, minimum: 1, maximum: 500 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPage' }
        default: { $ref: '#/components/responses/Failure' }
  /cards/{id}:
    parameters:
      - $ref: '#/components/parameters/CardId'
    get:
      operationId: getCard
      summary: Get a card backup
      description: 'Errors: `not_found`, `card_deleted`, `invalid_session`.'
      security:
        - { installId: [], bearerToken: [] }
      responses:
        '200':
          description: The document and its revision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardBackup' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: putCard
      summary: Create or replace a card backup
      description: |
        Upload the photo first. The rules, in order:

        1. A tombstone is `card_deleted`, whatever `If-Match` is. A deleted id never returns.
        2. A card that the server does not hold is created at revision 1, whatever `If-Match` is.
        3. A document identical to the stored one succeeds with the stored revision, so a retry after
           a lost response is no conflict.
        4. `If-Match` other than the stored revision is `revision_conflict`, and nothing changes. The
           client keeps both versions by storing one under a new id.
        5. Otherwise the document is replaced and the revision increases by 1.

        An account holds at most 5,000 cards (`count_limit_exceeded`) and 5 GiB of documents and
        photos (`size_limit_exceeded`).

        Errors: `revision_conflict`, `card_deleted`, `photo_missing`, `count_limit_exceeded`,
        `invalid_session`.
      security:
        - { installId: [], bearerToken: [] }
      parameters:
        - $ref: '#/components/parameters/IfMatch'
      requestBody:
        required: true
        description: At most 8 MiB.
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardDocument' }
      responses:
        '200':
          description: The stored card's revision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSummary' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCard
      summary: Replace a card backup with a tombstone
      description: |
        Removes the document and photos. A tombstone, or a card that the server does not hold,
        succeeds whatever `If-Match` is. A card changed since `If-Match` is `revision_conflict`, and
        stays.

        Errors: `revision_conflict`, `invalid_session`.
      security:
        - { installId: [], bearerToken: [] }
      parameters:
        - $ref: '#/components/parameters/IfMatch'
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Failure' }
  /cards/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/CardId'
      - name: photoId
        in: query
        required: true
        description: Chosen by the client. A different photo needs a different id.
        schema: { type: string, format: uuid }
    get:
      operationId: getCardPhoto
      summary: Download a card's photo
      description: 'Errors: `not_found`, `invalid_session`.'
      security:
        - { installId: [], bearerToken: [] }
      responses:
        '200':
          description: The JPEG bytes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: putCardPhoto
      summary: Upload a photo, before the document that references it
      description: |
        A photo is keyed by card id and `photoId`, and is immutable: uploading a stored one again
        succeeds and changes nothing. The card need not exist yet. A copy of a card under a new id
        needs its own upload. A photo is removed when the card's document stops referencing it. Of
        the uploads that no document references, an account keeps the newest 20, for 24 h. Bytes
        that do not start with the JPEG signature are `invalid_request`.

        Errors: `card_deleted`, `invalid_session`.
      security:
        - { installId: [], bearerToken: [] }
      requestBody:
        required: true
        description: At most 8 MiB.
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: Stored.
        default: { $ref: '#/components/responses/Failure' }
  /events:
    post:
      operationId: recordEvents
      summary: Record analytics events
      description: |
        Send only while the user consents. Credentials are ignored: no user id, install id or IP
        address is stored with an event. Limited, by default, to 6,000 requests an hour per client
        IP.

        Errors: `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventBatch' }
      responses:
        '204':
          description: Recorded.
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: openSocket
      summary: Receive live updates over WebSocket
      description: |
        All messages are JSON text. The client sends one `SocketAuthentication` within 10 s and
        nothing after it. The server answers `SocketReady`, then sends a `SocketInvalidation` for
        each change to the subject's data, the client's own changes included. Messages can be lost
        while disconnected, so refetch on `SocketReady`. Reconnect after signing in or out. The
        server pings every 45 s.

        | Close code | Meaning |
        | --- | --- |
        | 4400 | The first message was late or malformed |
        | 4401 | The token is invalid, or its session has ended. Do not reconnect with it |
        | any other | Reconnect with backoff |
      security: []
      responses:
        '101':
          description: Switched to WebSocket. The schema is that of each server message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocketServerMessage' }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProbeResult' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProbeResult' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    installId:
      type: apiKey
      in: header
      name: X-Install-Id
      description: A UUID that the app generates on first launch.
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    CardId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IfMatch:
      name: If-Match
      in: header
      required: true
      description: The revision that the client last saw, as `"3"` or `3`; `0` when it has seen none.
      schema: { type: string, pattern: '^([0-9]{1,15}|"[0-9]{1,15}")$' }
  responses:
    Failure:
      description: A coded error. `ErrorCode` gives the status of each code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      description: |
        | Code | Status | Meaning |
        | --- | --- | --- |
        | `invalid_request` | 400 | The request does not match this document |
        | `invalid_text` | 400 | `sourceText` or `recipient` is blank, too long or holds NUL |
        | `invalid_local_date` | 400 | `localDate` is not today anywhere within 14 h of UTC |
        | `invalid_email` | 400 | `email` is not an e-mail address |
        | `invalid_code` | 400 | The code is wrong, expired, used or out of tries |
        | `invalid_session` | 401 | The token is missing, malformed, expired or revoked |
        | `not_found` | 404 | No such route, card or photo |
        | `duplicate_in_flight` | 409 | A request with this `Idempotency-Key` is running; retry with the same key |
        | `photo_missing` | 409 | `photoId` is not stored for this card; upload it and retry |
        | `card_deleted` | 410 | The card has a tombstone |
        | `revision_conflict` | 412 | `If-Match` is not the stored revision |
        | `size_limit_exceeded` | 413 | The body, or the account's storage, is over its limit |
        | `count_limit_exceeded` | 422 | The account holds the maximum number of cards |
        | `invalid_receipt` | 422 | The verifier refused the receipt |
        | `output_too_long` | 422 | The Korean is over 300 characters |
        | `engine_refused` | 422 | The engine declined to translate the message |
        | `quota_exhausted` | 429 | The day's translations are used. Only this code opens Premium |
        | `rate_limited` | 429 | Too many attempts; see `retryAfterSeconds` |
        | `internal_error` | 500 | An unexpected failure; retry later |
        | `engine_failed` | 502 | The engine failed or its reply was unusable |
        | `service_unavailable` | 503 | The database, storage, mail server or store is unavailable; retry later |
        | `engine_timeout` | 504 | The engine did not answer in 20 s |
      enum:
        - invalid_request
        - invalid_text
        - invalid_local_date
        - invalid_email
        - invalid_code
        - invalid_session
        - not_found
        - duplicate_in_flight
        - photo_missing
        - card_deleted
        - revision_conflict
        - size_limit_exceeded
        - count_limit_exceeded
        - invalid_receipt
        - output_too_long
        - engine_refused
        - quota_exhausted
        - rate_limited
        - internal_error
        - engine_failed
        - service_unavailable
        - engine_timeout
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English for developers. The app shows its own text for `code`.
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Present with `rate_limited`, and repeated in the `Retry-After` header.
    Language:
      type: string
      description: A BCP 47 tag. `ar`, `fa` and `ur` are right-to-left.
      enum:
        [
          en,
          es,
          pt-BR,
          id,
          ja,
          zh-Hans,
          zh-Hant,
          th,
          vi,
          fil,
          ms,
          hi,
          bn,
          ur,
          ar,
          fa,
          tr,
          ru,
          uk,
          pl,
          cs,
          ro,
          hu,
          de,
          fr,
          it,
          nl,
          sv,
        ]
    Occasion:
      type: string
      enum: [birthday, comeback, concert, thanks, other]
    AddressTerm:
      type: string
      description: 님, 씨, 오빠, 언니, 누나, 형.
      enum: [nim, ssi, oppa, eonni, nuna, hyeong]
    ToneAdjustment:
      type: string
      description: A change of tone for a retry. The plain engine ignores it.
      enum: [shorter, warmer, formal]
    Engine:
      type: string
      description: '`ai` writes polite fan-letter Korean; `plain` is literal.'
      enum: [ai, plain]
    LocalDate:
      type: string
      format: date
      description: The phone's date, YYYY-MM-DD. Valid from date(now − 14 h) to date(now + 14 h) in UTC.
    Tier:
      type: string
      enum: [free, premium]
    OfferId:
      type: string
      enum: [pass7, monthly]
    Entitlement:
      type: object
      description: When a subscription and a pass are both active, the subscription is reported.
      required: [tier, source, expiresAt]
      properties:
        tier: { $ref: '#/components/schemas/Tier' }
        source:
          description: Null on the free tier.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/OfferId'
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: |
            Null on the free tier. For `pass7`, 168 h after the purchase. For `monthly`, the end of the
            current period; the subscription stays active past it until the store reports it lapsed.
    Quota:
      type: object
      required: [day, used, limit, entitlement]
      properties:
        day: { $ref: '#/components/schemas/LocalDate' }
        used:
          type: integer
          minimum: 0
          description: Delivered translations. It can exceed `limit` on the day that Premium ends.
        limit:
          type: integer
          description: 30 with Premium, else 5.
        entitlement: { $ref: '#/components/schemas/Entitlement' }
    TranslateRequest:
      type: object
      required: [sourceLang, sourceText, localDate, mode]
      properties:
        sourceLang: { $ref: '#/components/schemas/Language' }
        sourceText:
          type: string
          description: 1 to 500 code points after NFC normalization and trimming, without NUL.
        localDate: { $ref: '#/components/schemas/LocalDate' }
        mode: { $ref: '#/components/schemas/Engine' }
        recipient:
          type: string
          description: At most 40 code points after NFC normalization and trimming. Blank is the same as absent.
        addressTerm: { $ref: '#/components/schemas/AddressTerm' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        toneAdjustment: { $ref: '#/components/schemas/ToneAdjustment' }
    TranslateResponse:
      type: object
      required: [korean, gloss, engine, quota]
      properties:
        korean:
          type: string
          minLength: 1
          maxLength: 300
          description: The body, without salutation or sign-off. NFC; non-empty lines separated by `\n`.
        gloss:
          type: string
          minLength: 1
          maxLength: 2000
          description: The meaning in `sourceLang`, one line per line of `korean`.
        engine: { $ref: '#/components/schemas/Engine' }
        quota: { $ref: '#/components/schemas/Quota' }
        recipientHangul:
          type: string
          minLength: 1
          maxLength: 40
          description: A suggested Hangul spelling of a `recipient` that holds no Hangul.
    EmailAddress:
      type: string
      description: NFKC-normalized, trimmed and lower-cased by the server; then at most 254 bytes.
    SendCodeRequest:
      type: object
      required: [email]
      description: '`uiLang` is the language of the e-mail; English when absent.'
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        uiLang: { $ref: '#/components/schemas/Language' }
    VerifyCodeRequest:
      type: object
      required: [email, code, localDate]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code:
          type: string
          description: Six decimal digits of any script. Spaces, hyphens and direction marks are ignored.
        localDate: { $ref: '#/components/schemas/LocalDate' }
    User:
      type: object
      required: [id, email]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt:
          type: string
          minLength: 1
          description: The store's proof of purchase, opaque to everything but the verifier.
    CardContent:
      type: object
      additionalProperties: true
      description: The app's card data. The server stores it without interpreting it.
      x-go-type: json.RawMessage
    CardDocument:
      type: object
      required: [content, photoId]
      properties:
        content: { $ref: '#/components/schemas/CardContent' }
        photoId:
          type: string
          format: uuid
          nullable: true
          # The handler parses it, because a Go pointer cannot tell a missing field from null.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
    CardSummary:
      type: object
      required: [id, revision, deleted, photoId, updatedAt]
      properties:
        id: { type: string, format: uuid }
        revision:
          type: integer
          format: int64
          minimum: 1
          description: Increases by 1 with each change, deletion included.
        deleted:
          type: boolean
          description: True for a tombstone. Tombstones are kept as long as the account.
        photoId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time }
    CardBackup:
      type: object
      required: [id, revision, content, photoId, updatedAt]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, format: int64, minimum: 1 }
        content: { $ref: '#/components/schemas/CardContent' }
        photoId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time }
    CardPage:
      type: object
      required: [cards, nextCursor]
      properties:
        cards:
          type: array
          items: { $ref: '#/components/schemas/CardSummary' }
        nextCursor:
          type: string
          format: uuid
          nullable: true
          description: Null on the last page.
    EventName:
      type: string
      enum:
        - app_opened
        - card_created
        - card_deleted
        - phrase_inserted
        - translation_succeeded
        - translation_failed
        - syllable_completed
        - practice_completed
        - practice_skipped
        - review_completed
        - card_saved
        - card_shared
        - copy_mode_opened
        - sheet_printed
        - premium_opened
        - purchase_completed
    Event:
      type: object
      additionalProperties: false
      required: [name, occurredAt]
      properties:
        name: { $ref: '#/components/schemas/EventName' }
        occurredAt:
          type: string
          format: date-time
          description: Stored truncated to the hour.
    EventBatch:
      type: object
      additionalProperties: false
      required: [events]
      properties:
        events:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/Event' }
    SocketAuthentication:
      type: object
      description: The client's first and only message; at most 2 KiB.
      required: [type, installId]
      properties:
        type: { type: string, enum: [authenticate] }
        installId: { type: string, format: uuid }
        token:
          type: string
          description: The session token; absent for a guest.
    SocketReady:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready] }
    SocketTopic:
      type: string
      description: Refetch `GET /quota` for `quota` and `entitlement`, and `GET /cards` for `backup`.
      enum: [quota, entitlement, backup]
    SocketInvalidation:
      type: object
      required: [type, topic]
      properties:
        type: { type: string, enum: [invalidate] }
        topic: { $ref: '#/components/schemas/SocketTopic' }
    SocketServerMessage:
      oneOf:
        - $ref: '#/components/schemas/SocketReady'
        - $ref: '#/components/schemas/SocketInvalidation'
    ProbeResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
