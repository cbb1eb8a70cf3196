package integration

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/backup"
	"ttobak/api/internal/httpapi/contract"
)

const (
	firstContent  = `{"title":"생일 💜 <3","ink":[[0.25,0.5,16]],"note":"a\u0000b"}`
	secondContent = `{"title":"second"}`
)

func TestCardIsRestoredOnNewPhoneThroughAnotherInstance(t *testing.T) {
	env := newEnvironment(t)
	cardID, photoID := env.startInstance().newFan().createCardWithPhoto()

	newPhone := env.startInstance().newFan()

	expected := []contract.CardSummary{{ID: cardID, Revision: 1, PhotoID: &photoID, UpdatedAt: startTime}}
	assert.Equal(t, expected, newPhone.listCards("").Cards)
	assert.JSONEq(t, firstContent, newPhone.getCardContent(cardID))
	assert.Equal(t, buildJPEG("first"), newPhone.requestPhoto(cardID, photoID).body)
}

func TestPutReplacesDocumentAndItsFile(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()

	actual := decodeBody[contract.CardSummary](fan.putCard(cardID, 1, secondContent, nil))

	assert.Equal(t, int64(2), actual.Revision)
	assert.JSONEq(t, secondContent, fan.getCardContent(cardID))
	assert.Len(t, fan.listStoredFiles(), 1)
}

func TestStalePutConflictsAndChangesNothing(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()

	fan.putCard(cardID, 0, secondContent, nil).requireError(http.StatusPreconditionFailed, contract.ErrorCodeRevisionConflict)

	assert.JSONEq(t, firstContent, fan.getCardContent(cardID))
	assert.Len(t, fan.listStoredFiles(), 1)
}

func TestRepeatedPutIsNoConflict(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, photoID := fan.createCardWithPhoto()

	actual := decodeBody[contract.CardSummary](fan.putCard(cardID, 0, firstContent, &photoID))

	assert.Equal(t, int64(1), actual.Revision)
	assert.Len(t, fan.listStoredFiles(), 2)
}

func TestPutCreatesUnknownCardWhateverItsRevision(t *testing.T) {
	fan := startServer(t).newFan()

	actual := decodeBody[contract.CardSummary](fan.putCard(uuid.New(), 7, firstContent, nil))

	assert.Equal(t, int64(1), actual.Revision)
}

func TestOneOfConcurrentEditsOnTwoInstancesWins(t *testing.T) {
	env := newEnvironment(t)
	phones := []client{env.startInstance().newFan(), env.startInstance().newFan()}
	cardID := phones[0].createCard()

	actual := sendConcurrently(16, func(index int) response {
		return phones[index%2].putCard(cardID, 1, fmt.Sprintf(`{"edit":%d}`, index), nil)
	})

	assert.Equal(t, codeCounts{codeSuccess: 1, contract.ErrorCodeRevisionConflict: 15}, actual)
}

func TestDeleteLeavesTombstoneAndNoFiles(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, _ := fan.createCardWithPhoto()

	fan.deleteCard(cardID, 1).requireSuccess()

	expected := []contract.CardSummary{{ID: cardID, Revision: 2, Deleted: true, UpdatedAt: startTime}}
	assert.Equal(t, expected, fan.listCards("").Cards)
	assert.Empty(t, fan.listStoredFiles())
}

func TestDeletedCardDoesNotReturn(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()
	fan.deleteCard(cardID, 1).requireSuccess()

	responses := []response{fan.putCard(cardID, 2, firstContent, nil), fan.putPhoto(cardID, uuid.New(), buildJPEG("")), fan.requestCard(cardID)}

	for _, actual := range responses {
		actual.requireError(http.StatusGone, contract.ErrorCodeCardDeleted)
	}
}

func TestStaleDeleteKeepsNewerEdit(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()
	fan.putCard(cardID, 1, secondContent, nil).requireSuccess()

	fan.deleteCard(cardID, 1).requireError(http.StatusPreconditionFailed, contract.ErrorCodeRevisionConflict)

	assert.JSONEq(t, secondContent, fan.getCardContent(cardID))
}

func TestDeleteSucceedsForTombstoneAndUnknownCard(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()
	fan.deleteCard(cardID, 1).requireSuccess()

	fan.deleteCard(cardID, 1).requireSuccess()
	fan.deleteCard(uuid.New(), 3).requireSuccess()
}

func TestListPagesThroughEveryCardOnce(t *testing.T) {
	fan := startServer(t).newFan()
	var expected []uuid.UUID
	for range 4 {
		expected = append(expected, fan.createCard())
	}

	firstPage := fan.listCards("?limit=2")
	lastPage := fan.listCards("?limit=2&cursor=" + firstPage.NextCursor.String())

	var actual []uuid.UUID
	for _, card := range append(firstPage.Cards, lastPage.Cards...) {
		actual = append(actual, card.ID)
	}
	assert.ElementsMatch(t, expected, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUserCannotReadAnotherUsersCard(t *testing.T) {
	api := startServer(t)
	cardID, photoID := api.newFan().createCardWithPhoto()

	otherUser := api.newGuest().signIn(otherEmail)

	assert.Empty(t, otherUser.listCards("").Cards)
	otherUser.requestCard(cardID).requireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	otherUser.requestPhoto(cardID, photoID).requireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestUserCannotChangeOrDeleteAnotherUsersCard(t *testing.T) {
	api := startServer(t)
	fan, otherUser := api.newFan(), api.newGuest().signIn(otherEmail)
	cardID, photoID := fan.createCardWithPhoto()

	otherUser.putPhoto(cardID, photoID, buildJPEG("other")).requireSuccess()
	otherUser.putCard(cardID, 1, secondContent, &photoID).requireSuccess()
	otherUser.deleteCard(cardID, 1).requireSuccess()

	assert.JSONEq(t, firstContent, fan.getCardContent(cardID))
	assert.Equal(t, buildJPEG("first"), fan.requestPhoto(cardID, photoID).body)
}

func TestContentMustBeJSONObject(t *testing.T) {
	fan := startServer(t).newFan()

	for _, content := range []string{`null`, `[]`, `"text"`, `{"unclosed":`} {
		assert.Equal(t, contract.ErrorCodeInvalidRequest, fan.putCard(uuid.New(), 0, content, nil).getCode(), content)
	}
}

func TestDocumentIsLimitedToEightMebibytes(t *testing.T) {
	fan := startServer(t).newFan()
	maxPadding := strings.Repeat("a", backup.MaxFileByteCount-len(`{"content":{"a":""},"photoId":null}`))

	fan.putCard(uuid.New(), 0, `{"a":"`+maxPadding+`"}`, nil).requireSuccess()
	fan.putCard(uuid.New(), 0, `{"a":"a`+maxPadding+`"}`, nil).requireError(http.StatusRequestEntityTooLarge, contract.ErrorCodeSizeLimitExceeded)
}

// newFanAtCardLimit returns a fan with 5,000 cards, and the id of one of them.
func newFanAtCardLimit(t *testing.T) (client, uuid.UUID) {
	fan := startServer(t).newFan()
	fan.executeSQL(`
		INSERT INTO card_backups (user_id, card_id, revision, file_id, byte_count, updated_at)
		SELECT $1, gen_random_uuid(), 1, gen_random_uuid(), 1, now() FROM generate_series(1, 4999)`,
		fan.session.User.ID)
	return fan, fan.createCard()
}

func TestCardLimitRefusesNewCard(t *testing.T) {
	fan, _ := newFanAtCardLimit(t)

	fan.putCard(uuid.New(), 0, firstContent, nil).requireError(http.StatusUnprocessableEntity, contract.ErrorCodeCountLimitExceeded)
}

func TestCardLimitAllowsEdit(t *testing.T) {
	fan, cardID := newFanAtCardLimit(t)

	fan.putCard(cardID, 1, secondContent, nil).requireSuccess()
}

func TestCardLimitIgnoresTombstones(t *testing.T) {
	fan, cardID := newFanAtCardLimit(t)
	fan.deleteCard(cardID, 1).requireSuccess()

	fan.putCard(uuid.New(), 0, firstContent, nil).requireSuccess()
}

func TestAccountStorageLimitRefusesUploads(t *testing.T) {
	fan := startServer(t).newFan()
	fan.createCard()
	fan.executeSQL(`UPDATE card_backups SET byte_count = $1`, int64(5<<30))

	for _, actual := range []response{fan.putCard(uuid.New(), 0, firstContent, nil), fan.putPhoto(uuid.New(), uuid.New(), buildJPEG(""))} {
		actual.requireError(http.StatusRequestEntityTooLarge, contract.ErrorCodeSizeLimitExceeded)
	}
}
