package integration

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/httpapi/contract"
)

// codeSuccess is what getCode returns for a 2xx response.
const codeSuccess contract.ErrorCode = ""

type headers = map[string]string

// A client is one install of the app. It validates every response against openapi.yaml.
type client struct {
	*instance
	ctx       context.Context
	installID uuid.UUID
	session   contract.Session
}

type response struct {
	t *testing.T
	// transportErr is set when no response arrived.
	transportErr error
	status       int
	header       http.Header
	body         []byte
}

func (i *instance) newGuest() client {
	return client{instance: i, ctx: i.t.Context(), installID: uuid.New()}
}

func (c client) withInstance(target *instance) client {
	c.instance = target
	return c
}

// sendRequest sends body as it is if it is a []byte, else as JSON. An empty header value removes
// that header.
func (c client) sendRequest(method, path string, body any, extraHeaders headers) response {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		content = encodeJSON(c.t, body)
	}
	request, err := http.NewRequestWithContext(c.ctx, method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(c.t, err)
	request.Header = c.buildHeaders()
	for name, value := range extraHeaders {
		request.Header.Set(name, value)
		if value == "" {
			request.Header.Del(name)
		}
	}

	received, err := c.httpClient.Do(request)
	if err != nil {
		return response{t: c.t, transportErr: err}
	}
	defer received.Body.Close()
	actual := response{t: c.t, status: received.StatusCode, header: received.Header}
	actual.body, actual.transportErr = io.ReadAll(received.Body)
	actual.validateAgainstSpec(request)
	return actual
}

func (c client) buildHeaders() http.Header {
	header := http.Header{"Content-Type": {"application/json"}, "X-Install-Id": {c.installID.String()}}
	if c.session.Token != "" {
		header.Set("Authorization", "Bearer "+c.session.Token)
	}
	return header
}

func (r response) validateAgainstSpec(request *http.Request) {
	route, pathParameters, err := specRouter.FindRoute(request)
	if err != nil {
		assertMatchesSchema(r.t, "Error", r.body)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.body)))
}

func assertMatchesSchema(t *testing.T, schemaName string, content []byte) {
	assert.NoError(t, spec.Components.Schemas[schemaName].Value.VisitJSON(decodeJSON[any](t, content)))
}

func (r response) getCode() contract.ErrorCode {
	r.t.Helper()
	require.NoError(r.t, r.transportErr)
	if r.status < http.StatusMultipleChoices {
		return codeSuccess
	}
	return decodeJSON[contract.Error](r.t, r.body).Code
}

func (r response) requireSuccess() {
	r.t.Helper()
	require.Equal(r.t, codeSuccess, r.getCode(), "%s", r.body)
}

func (r response) requireError(expectedStatus int, expectedCode contract.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.getCode(), "%s", r.body)
	require.Equal(r.t, expectedStatus, r.status)
}

// decodeBody requires a success and returns its body.
func decodeBody[T any](r response) T {
	r.t.Helper()
	r.requireSuccess()
	return decodeJSON[T](r.t, r.body)
}

func decodeJSON[T any](t *testing.T, content []byte) (value T) {
	require.NoError(t, json.Unmarshal(content, &value))
	return value
}

func encodeJSON(t *testing.T, value any) []byte {
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return content
}

// startRequest runs send in the background.
func startRequest(send func() response) <-chan response {
	responses := make(chan response, 1)
	go func() { responses <- send() }()
	return responses
}

type codeCounts = map[contract.ErrorCode]int

// sendConcurrently makes requestCount requests at once, and counts their codes.
func sendConcurrently(requestCount int, send func(index int) response) codeCounts {
	responses := make([]response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()

	counts := codeCounts{}
	for _, actual := range responses {
		counts[actual.getCode()]++
	}
	return counts
}
