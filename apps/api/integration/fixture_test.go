package integration

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/migrations"
)

// The fixture is the database rows and files of one account at this schema version. Never edit it:
// every later release must migrate and open it.
const (
	fixtureDirectory     = "testdata/backup-v1"
	fixtureSchemaVersion = 4
	fixtureUserDirectory = "storage/aaaaaaaa-0000-4000-8000-000000000001/"
)

func readFixtureFile(t *testing.T, name string) []byte {
	content, err := os.ReadFile(filepath.Join(fixtureDirectory, name))
	require.NoError(t, err)
	return content
}

func (e *environment) loadFixture() {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(e.pool), migrations.Files)
	require.NoError(e.t, err)
	_, err = provider.UpTo(e.t.Context(), fixtureSchemaVersion)
	require.NoError(e.t, err)
	require.NoError(e.t, provider.Close())
	e.executeSQL(string(readFixtureFile(e.t, "rows.sql")))
	require.NoError(e.t, os.CopyFS(e.variables["STORAGE_DIRECTORY"], os.DirFS(filepath.Join(fixtureDirectory, "storage"))))
}

func TestVersion1BackupOpensWhole(t *testing.T) {
	cardID := uuid.MustParse("cccccccc-0000-4000-8000-000000000001")
	deletedCardID := uuid.MustParse("cccccccc-0000-4000-8000-000000000002")
	photoID := uuid.MustParse("dddddddd-0000-4000-8000-000000000001")
	env := newUnmigratedEnvironment(t)
	env.loadFixture()
	env.migrateSchema()

	fan := env.startInstance().newFan()

	expected := []contract.CardSummary{
		{ID: cardID, Revision: 3, PhotoID: &photoID, UpdatedAt: startTime},
		{ID: deletedCardID, Revision: 2, Deleted: true, UpdatedAt: startTime},
	}
	assert.Equal(t, expected, fan.listCards("").Cards)
	assert.JSONEq(t, string(readFixtureFile(t, fixtureUserDirectory+"ffffffff-0000-4000-8000-000000000001")), fan.getCardContent(cardID))
	assert.Equal(t, readFixtureFile(t, fixtureUserDirectory+"ffffffff-0000-4000-8000-000000000002"), fan.requestPhoto(cardID, photoID).body)
}
