package integration

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/entitlement"
)

func TestJobsRemoveRowsAtEndOfRetention(t *testing.T) {
	const day = 24 * time.Hour
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	fan := env.startInstance().newFan()
	call.startTranslation(fan, uuid.New())
	fan.useTranslations(1)
	fan.buyOffer(entitlement.OfferPass)
	fan.putPhoto(uuid.New(), uuid.New(), buildJPEG("")).requireSuccess()
	fan.postEvents(appOpenedEvent).requireSuccess()
	cases := []struct {
		retention time.Duration
		tables    []string
	}{
		{leaseDuration, []string{"quota_reservations"}},
		{10 * time.Minute, []string{"sign_in_codes"}},
		{day, []string{"stored_results", "card_photos", "rate_limit_windows"}},
		{7*day + 14*time.Hour, []string{"quota_usage"}},
		{37 * day, []string{"purchases"}},
		{89*day + 14*time.Hour, []string{"analytics_events"}},
		{sessionLifetime, []string{"sessions"}},
	}

	for _, testCase := range cases {
		env.setTime(startTime.Add(testCase.retention - time.Second))
		fan.runJobs()
		for _, table := range testCase.tables {
			assert.NotZero(t, env.countRows(table), table)
		}

		env.advanceTime(time.Second)
		fan.runJobs()
		for _, table := range testCase.tables {
			assert.Zero(t, env.countRows(table), table)
		}
	}
}

func (c client) getUserDirectory() string {
	return filepath.Join(c.variables["STORAGE_DIRECTORY"], c.session.User.ID.String())
}

// writeOrphanedFile leaves what a crash between a file write and its commit leaves, and dates all
// stored files at the current test time.
func (c client) writeOrphanedFile() string {
	orphanPath := filepath.Join(c.getUserDirectory(), uuid.NewString()+".tmp")
	require.NoError(c.t, os.WriteFile(orphanPath, []byte("{"), 0o600))
	for _, path := range c.listStoredFiles() {
		require.NoError(c.t, os.Chtimes(path, c.getTime(), c.getTime()))
	}
	return orphanPath
}

func TestJobsRemoveOnlyUnreferencedFiles(t *testing.T) {
	fan := startServer(t).newFan()
	cardID, _ := fan.createCardWithPhoto()
	expected := fan.listStoredFiles()
	fan.putPhoto(cardID, uuid.New(), buildJPEG("never referenced")).requireSuccess()
	fan.writeOrphanedFile()
	fan.advanceTime(25 * time.Hour)

	fan.runJobs()

	assert.Equal(t, expected, fan.listStoredFiles())
}

func TestJobsKeepFileOfUploadInProgress(t *testing.T) {
	fan := startServer(t).newFan()
	fan.createCard()
	recentPath := fan.writeOrphanedFile()
	fan.advanceTime(59 * time.Minute)

	fan.runJobs()

	assert.FileExists(t, recentPath)
}
