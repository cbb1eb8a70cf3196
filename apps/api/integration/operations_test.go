package integration

import (
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
)

const (
	fanEmail   = "fan@example.com"
	otherEmail = "other@example.com"
	sourceText = "Happy birthday, thank you for your music"
)

type fields = map[string]any

func (e *environment) getUTCDate() string {
	return e.getTime().UTC().Format(time.DateOnly)
}

func (c client) requestQuota(localDate string) response {
	return c.sendRequest(http.MethodGet, "/quota?localDate="+localDate, nil, nil)
}

func (c client) getQuota() contract.Quota {
	c.t.Helper()
	return decodeBody[contract.Quota](c.requestQuota(c.getUTCDate()))
}

func (c client) buildTranslateBody(overrides fields) fields {
	body := fields{"sourceLang": "en", "sourceText": sourceText, "localDate": c.getUTCDate(), "mode": "ai"}
	maps.Copy(body, overrides)
	return body
}

func (c client) postTranslation(overrides fields, extraHeaders headers) response {
	return c.sendRequest(http.MethodPost, "/translate", c.buildTranslateBody(overrides), extraHeaders)
}

func (c client) translateMessage() response {
	return c.postTranslation(nil, nil)
}

func (c client) translateWithKey(idempotencyKey uuid.UUID) response {
	return c.postTranslation(nil, headers{"Idempotency-Key": idempotencyKey.String()})
}

func (c client) useTranslations(translationCount int) {
	c.t.Helper()
	for range translationCount {
		c.translateMessage().requireSuccess()
	}
}

func (c client) requestCode(email string) response {
	return c.sendRequest(http.MethodPost, "/auth/code", fields{"email": email}, nil)
}

// receiveCode requests a code and returns it as the fan would read it in the e-mail.
func (c client) receiveCode(email string) string {
	c.t.Helper()
	c.requestCode(email).requireSuccess()
	code, isFound := c.mailer.GetLastCode(email)
	require.True(c.t, isFound)
	return code
}

func (c client) verifyCode(email, code string) response {
	return c.sendRequest(http.MethodPost, "/auth/verify", fields{"email": email, "code": code, "localDate": c.getUTCDate()}, nil)
}

// signIn returns a client on the same install with a new session.
func (c client) signIn(email string) client {
	c.t.Helper()
	c.session = decodeBody[contract.Session](c.verifyCode(email, c.receiveCode(email)))
	return c
}

// newFan returns a new install that is signed in as fanEmail.
func (i *instance) newFan() client {
	return i.newGuest().signIn(fanEmail)
}

func (c client) signOut() {
	c.sendRequest(http.MethodDelete, "/auth/session", nil, nil).requireSuccess()
}

func (c client) deleteAccount() {
	c.sendRequest(http.MethodDelete, "/account", nil, nil).requireSuccess()
}

func (e *environment) newReceipt(offerID entitlement.OfferID) fakes.Receipt {
	return fakes.Receipt{Store: fakes.StoreName, PurchaseID: uuid.New(), OfferID: offerID, PurchasedAt: e.getTime()}
}

func (c client) submitReceipt(receipt fakes.Receipt) response {
	return c.sendRequest(http.MethodPost, "/entitlement", fields{"receipt": string(encodeJSON(c.t, receipt))}, nil)
}

func (c client) buyOffer(offerID entitlement.OfferID) fakes.Receipt {
	c.t.Helper()
	receipt := c.newReceipt(offerID)
	c.submitReceipt(receipt).requireSuccess()
	return receipt
}

func (c client) postEvents(events ...fields) response {
	return c.sendRequest(http.MethodPost, "/events", fields{"events": events}, nil)
}

func (c client) putCard(cardID uuid.UUID, revision int, content string, photoID *uuid.UUID) response {
	document := fmt.Appendf(nil, `{"content":%s,"photoId":%s}`, content, encodeJSON(c.t, photoID))
	return c.sendRequest(http.MethodPut, getCardPath(cardID), document, buildIfMatch(revision))
}

// createCard stores firstContent as a new card at revision 1.
func (c client) createCard() uuid.UUID {
	c.t.Helper()
	cardID := uuid.New()
	c.putCard(cardID, 0, firstContent, nil).requireSuccess()
	return cardID
}

// createCardWithPhoto stores firstContent as a new card at revision 1, with the photo buildJPEG("first").
func (c client) createCardWithPhoto() (cardID, photoID uuid.UUID) {
	c.t.Helper()
	cardID, photoID = uuid.New(), uuid.New()
	c.putPhoto(cardID, photoID, buildJPEG("first")).requireSuccess()
	c.putCard(cardID, 0, firstContent, &photoID).requireSuccess()
	return cardID, photoID
}

func (c client) requestCard(cardID uuid.UUID) response {
	return c.sendRequest(http.MethodGet, getCardPath(cardID), nil, nil)
}

func (c client) getCardContent(cardID uuid.UUID) string {
	c.t.Helper()
	return string(decodeBody[contract.CardBackup](c.requestCard(cardID)).Content)
}

func (c client) deleteCard(cardID uuid.UUID, revision int) response {
	return c.sendRequest(http.MethodDelete, getCardPath(cardID), nil, buildIfMatch(revision))
}

func (c client) listCards(query string) contract.CardPage {
	c.t.Helper()
	return decodeBody[contract.CardPage](c.sendRequest(http.MethodGet, "/cards"+query, nil, nil))
}

func (c client) putPhoto(cardID, photoID uuid.UUID, photo []byte) response {
	return c.sendRequest(http.MethodPut, getPhotoPath(cardID, photoID), photo, headers{"Content-Type": "image/jpeg"})
}

func (c client) requestPhoto(cardID, photoID uuid.UUID) response {
	return c.sendRequest(http.MethodGet, getPhotoPath(cardID, photoID), nil, nil)
}

func getCardPath(cardID uuid.UUID) string {
	return "/cards/" + cardID.String()
}

func getPhotoPath(cardID, photoID uuid.UUID) string {
	return getCardPath(cardID) + "/photo?photoId=" + photoID.String()
}

func buildIfMatch(revision int) headers {
	return headers{"If-Match": fmt.Sprintf(`"%d"`, revision)}
}

// buildJPEG returns the JPEG signature followed by payload.
func buildJPEG(payload string) []byte {
	return []byte("\xff\xd8\xff" + payload)
}
