package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/backup"
	"ttobak/api/internal/httpapi/contract"
)

func TestDocumentNeedsItsPhotoFirst(t *testing.T) {
	fan := startServer(t).newFan()

	fan.putCard(uuid.New(), 0, firstContent, new(uuid.New())).requireError(http.StatusConflict, contract.ErrorCodePhotoMissing)
}

func TestDocumentWithoutPhotoIDFieldIsRefused(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, _ := fan.createCardWithPhoto()

	actual := fan.sendRequest(http.MethodPut, getCardPath(cardID), []byte(`{"content":{}}`), buildIfMatch(1))

	actual.requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
}

func TestPhotoIsImmutable(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, photoID := fan.createCardWithPhoto()

	fan.putPhoto(cardID, photoID, buildJPEG("second")).requireSuccess()

	assert.Equal(t, buildJPEG("first"), fan.requestPhoto(cardID, photoID).body)
}

func TestPhotoWithoutItsDocumentLeavesPreviousBackupWhole(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, photoID := fan.createCardWithPhoto()

	fan.putPhoto(cardID, uuid.New(), buildJPEG("second")).requireSuccess()

	assert.Equal(t, &photoID, decodeBody[contract.CardBackup](fan.requestCard(cardID)).PhotoID)
	assert.Equal(t, buildJPEG("first"), fan.requestPhoto(cardID, photoID).body)
}

func TestReplacedPhotoIsRemoved(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, oldPhotoID := fan.createCardWithPhoto()
	newPhotoID := uuid.New()
	fan.putPhoto(cardID, newPhotoID, buildJPEG("second")).requireSuccess()

	fan.putCard(cardID, 1, firstContent, &newPhotoID).requireSuccess()

	fan.requestPhoto(cardID, oldPhotoID).requireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	assert.Len(t, fan.listStoredFiles(), 2)
}

func TestOnlyOldestUnreferencedPhotoIsEvicted(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, referencedPhotoID := fan.createCardWithPhoto()
	photoIDs := make([]uuid.UUID, 21)

	for index := range photoIDs {
		photoIDs[index] = uuid.New()
		fan.advanceTime(time.Second)
		fan.putPhoto(cardID, photoIDs[index], buildJPEG("")).requireSuccess()
	}

	fan.requestPhoto(cardID, photoIDs[0]).requireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	fan.requestPhoto(cardID, photoIDs[1]).requireSuccess()
	fan.requestPhoto(cardID, referencedPhotoID).requireSuccess()
}

func TestPhotoMustBeJPEG(t *testing.T) {
	fan := startServer(t).newFan()

	fan.putPhoto(uuid.New(), uuid.New(), []byte("<html>")).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
}

func TestOversizedPhotoIsRefused(t *testing.T) {
	fan := startServer(t).newFan()

	actual := fan.putPhoto(uuid.New(), uuid.New(), buildJPEG(strings.Repeat("a", backup.MaxFileByteCount)))

	actual.requireError(http.StatusRequestEntityTooLarge, contract.ErrorCodeSizeLimitExceeded)
}
