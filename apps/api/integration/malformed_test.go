package integration

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/entitlement"
)

var malformedJSONValues = []string{
	`null`, `true`, `-1`, `1e999`, `0.5`, `99999999999999999999999`, `[]`, `[null]`, `{}`, `{"a":{"a":[]}}`,
	`""`, `" "`, `"\u0000"`, `"a\u0000@example.com"`, `"\ud800"`, "\"\xff\xfe\"", `"'; --"`, `"%s%n"`, `"a@b.c\r\nBcc: d@e.f"`,
	`"0000-00-00"`, `"0000-01-01"`, `"9999-12-31"`, `"2026-02-30"`, `"2026-03-10T25:61:61Z"`,
	`[{"name":"app_opened","occurredAt":"0000-01-01T00:00:00+23:59"}]`, `[{"name":"app_opened","occurredAt":"2026-02-30T00:00:00Z"}]`,
	`"` + strings.Repeat("한", 600) + `"`, strings.Repeat("[", 200) + strings.Repeat("]", 200),
}

// malformedTexts are valid in a header. A path or query also gets NUL, percent-encoded.
var malformedTexts = []string{
	"", "-1", "0", "1.5", "*", `""`, `W/"1"`, "null", "99999999999999999999", "..", "../..", "%", "한글", "\xff\xfe", "a,b;c=d",
	"Bearer", "Bearer a.b.c", "text/plain", "multipart/form-data", "application/x-www-form-urlencoded",
	"00000000-0000-0000-0000-000000000000", "2026-13-01", strings.Repeat("a", 2000),
}

type generatedRequest struct {
	method  string
	path    string
	body    any
	headers headers
}

// requestGenerator corrupts one part of a valid request.
type requestGenerator struct {
	t         *testing.T
	random    *rand.Rand
	templates []generatedRequest
}

func listValidRequests(fan client) []generatedRequest {
	cardID, photoID := fan.createCardWithPhoto()
	receipt := string(encodeJSON(fan.t, fan.newReceipt(entitlement.OfferPass)))
	message := fields{"recipient": "Jimin", "addressTerm": "nim", "occasion": "other", "toneAdjustment": "formal"}
	return []generatedRequest{
		{http.MethodGet, "/quota?localDate=" + fan.getUTCDate(), nil, nil},
		// As a guest, each request has its own quota, so the limits hide no later code path.
		{http.MethodPost, "/translate", fan.buildTranslateBody(message), headers{"Authorization": ""}},
		{http.MethodPost, "/auth/code", fields{"email": otherEmail, "uiLang": "ar"}, nil},
		{http.MethodPost, "/auth/verify", fields{"email": otherEmail, "code": wrongCode, "localDate": fan.getUTCDate()}, nil},
		{http.MethodDelete, "/auth/session", nil, headers{"Authorization": ""}},
		{http.MethodDelete, "/account", nil, headers{"Authorization": ""}},
		{http.MethodPost, "/entitlement", fields{"receipt": receipt}, nil},
		{http.MethodPost, "/events", fields{"events": []fields{appOpenedEvent}}, nil},
		{http.MethodGet, "/cards?limit=1", nil, nil},
		{http.MethodGet, "/cards?cursor=" + cardID.String(), nil, nil},
		{http.MethodGet, getCardPath(cardID), nil, nil},
		{http.MethodPut, getCardPath(cardID), fields{"content": fields{}, "photoId": photoID}, buildIfMatch(99)},
		{http.MethodDelete, getCardPath(cardID), nil, buildIfMatch(99)},
		{http.MethodGet, getPhotoPath(cardID, photoID), nil, nil},
		{http.MethodPut, getPhotoPath(cardID, photoID), []byte("not a JPEG"), headers{"Content-Type": "image/jpeg"}},
		{http.MethodGet, "/ws", nil, nil},
	}
}

func pickItem[T any](random *rand.Rand, items ...T) T {
	return items[random.IntN(len(items))]
}

func (g requestGenerator) generateRequest() generatedRequest {
	template := pickItem(g.random, g.templates...)
	request := template
	request.headers = headers{"X-Install-Id": uuid.NewString()}
	maps.Copy(request.headers, template.headers)

	if body, isJSON := request.body.(fields); isJSON && g.random.IntN(4) > 0 {
		request.body = g.corruptBody(maps.Clone(body))
		return request
	}
	text := pickItem(g.random, malformedTexts...)
	switch g.random.IntN(5) {
	case 0:
		request.method = pickItem(g.random, "GET", "POST", "PUT", "PATCH", "DELETE", "OPTIONS", "BREW")
	case 1, 2:
		name := pickItem(g.random, "X-Install-Id", "Authorization", "Content-Type", "If-Match", "Idempotency-Key", "X-Forwarded-For")
		request.headers[name] = text
	default:
		lastValueIndex := strings.LastIndexAny(request.path, "/=") + 1
		request.path = request.path[:lastValueIndex] + url.QueryEscape(pickItem(g.random, text, text+"\x00"))
	}
	return request
}

func (g requestGenerator) corruptBody(body fields) []byte {
	encoded := encodeJSON(g.t, body)
	name := pickItem(g.random, slices.Sorted(maps.Keys(body))...)
	value := pickItem(g.random, malformedJSONValues...)
	switch g.random.IntN(8) {
	case 0:
		return encoded[:g.random.IntN(len(encoded))]
	case 1:
		encoded[g.random.IntN(len(encoded))] = pickItem(g.random, []byte("\x00\xff\"\\{}[],:")...)
		return encoded
	case 2:
		return []byte(value)
	case 3:
		delete(body, name)
	default:
		body[name] = json.RawMessage(value)
	}
	return encodeJSON(g.t, body)
}

func TestMalformedRequestsCauseNoServerError(t *testing.T) {
	const workerCount, requestsPerWorker, seed = 4, 2500, 20260310
	fan := startServer(t).newFan()
	templates := listValidRequests(fan)

	var workers sync.WaitGroup
	for workerIndex := range uint64(workerCount) {
		generator := requestGenerator{t: t, random: rand.New(rand.NewPCG(seed, workerIndex)), templates: templates}
		workers.Go(func() {
			for index := 0; index < requestsPerWorker && !t.Failed(); index++ {
				request := generator.generateRequest()

				actual := fan.sendRequest(request.method, request.path, request.body, request.headers)

				assert.NoError(t, actual.transportErr, "%q", request)
				assert.Less(t, actual.status, http.StatusInternalServerError, "%q", request)
			}
		})
	}
	workers.Wait()
}
