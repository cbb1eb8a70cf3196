package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/httpapi/contract"
)

var appOpenedEvent = fields{"name": "app_opened", "occurredAt": "2026-03-10T09:41:07.123Z"}

func TestEventIsStoredWithoutIdentifiers(t *testing.T) {
	fan := startServer(t).newFan()
	fan.executeSQL(`SET TIME ZONE 'UTC'`)

	fan.postEvents(appOpenedEvent).requireSuccess()

	rows, _ := fan.pool.Query(t.Context(), `SELECT row_to_json(analytics_events)::text FROM analytics_events`)
	actual, err := pgx.CollectExactlyOneRow(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.JSONEq(t, `{"name":"app_opened","occurred_at":"2026-03-10T09:00:00+00:00","received_on":"2026-03-10"}`, actual)
}

func TestFullBatchNeedsNoCredentials(t *testing.T) {
	guest := startServer(t).newGuest()
	longestEvent := fields{"name": "translation_succeeded", "occurredAt": "2026-03-10T09:41:07.123+09:00"}
	body := fields{"events": slices.Repeat([]fields{longestEvent}, 100)}

	guest.sendRequest(http.MethodPost, "/events", body, headers{"X-Install-Id": ""}).requireSuccess()

	assert.Equal(t, 100, guest.countRows("analytics_events"))
}

func TestEventWithFreeTextIsRefused(t *testing.T) {
	guest := startServer(t).newGuest()
	events := []fields{
		{"name": "Dear Jimin", "occurredAt": startTime},
		{"name": "card_saved", "occurredAt": startTime, "recipient": "Jimin"},
	}

	for _, event := range events {
		guest.postEvents(event).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
	}
}
