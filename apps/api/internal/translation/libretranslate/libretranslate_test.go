package libretranslate_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/config"
	"ttobak/api/internal/translation"
	"ttobak/api/internal/translation/libretranslate"
)

const (
	koreanReply = `{"translatedText":["감사합니다","사랑해"]}`
	glossReply  = `{"translatedText":["Salamat po","Mahal kita"]}`
)

// translateWithReplies translates two Filipino lines against a server that sends replies in order.
func translateWithReplies(t *testing.T, status int, replies ...string) (output translation.Output, requestBodies []string, err error) {
	router := http.NewServeMux()
	router.HandleFunc("POST /translate", func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		reply := replies[len(requestBodies)]
		requestBodies = append(requestBodies, string(body))
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, reply)
	})
	server := httptest.NewServer(router)
	defer server.Close()
	engine := libretranslate.Engine{HTTPClient: server.Client(), Settings: config.PlainTranslator{URL: server.URL + "/", APIKey: "key"}}

	output, err = engine.Translate(t.Context(), translation.Message{SourceLang: "fil", SourceText: "Salamat\n\nMahal kita"})
	return output, requestBodies, err
}

func TestGlossIsBackTranslation(t *testing.T) {
	actual, _, err := translateWithReplies(t, http.StatusOK, koreanReply, glossReply)

	require.NoError(t, err)
	assert.Equal(t, translation.Output{Korean: "감사합니다\n사랑해", Gloss: "Salamat po\nMahal kita"}, actual)
}

func TestRequestsFollowLibreTranslateAPI(t *testing.T) {
	_, actual, err := translateWithReplies(t, http.StatusOK, koreanReply, glossReply)

	require.NoError(t, err)
	assert.JSONEq(t, `{"q":["Salamat","Mahal kita"],"source":"tl","target":"ko","format":"text","api_key":"key"}`, actual[0])
	assert.JSONEq(t, `{"q":["감사합니다","사랑해"],"source":"ko","target":"tl","format":"text","api_key":"key"}`, actual[1])
}

func TestUnusableReplyIsFailure(t *testing.T) {
	cases := []struct {
		status          int
		reply, expected string
	}{
		{http.StatusBadRequest, `{"error":"tl is not supported"}`, "status 400: source=tl target=ko"},
		{http.StatusOK, `<html>`, "decode"},
		{http.StatusOK, `{"translatedText":["감사합니다"]}`, "1 lines, expected 2"},
	}

	for _, testCase := range cases {
		_, _, err := translateWithReplies(t, testCase.status, testCase.reply)

		assert.ErrorContains(t, err, testCase.expected)
	}
}
