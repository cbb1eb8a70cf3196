package controls_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/controls"
	"ttobak/api/dev/fakes"
	"ttobak/api/internal/translation"
)

type testRouter struct {
	*gin.Engine
	t      *testing.T
	mailer *fakes.Mailer
}

// newRouter adds GET /engine, whose body is the error of one call to the wrapped engine.
func newRouter(t *testing.T) testRouter {
	gin.SetMode(gin.TestMode)
	devControls := &controls.Controls{Mailer: &fakes.Mailer{Output: io.Discard}}
	router := gin.New(controls.AllowPreviewOrigins, devControls.RegisterRoutes)
	engine := controls.WrapEngine(fakes.EngineFunc(fakes.TranslatePolitely))
	router.GET("/engine", func(c *gin.Context) {
		if _, err := engine.Translate(c.Request.Context(), translation.Message{}); err != nil {
			c.String(http.StatusOK, err.Error())
		}
	})
	return testRouter{Engine: router, t: t, mailer: devControls.Mailer}
}

func (r testRouter) sendRequest(method, path, body string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(r.t.Context(), method, path, strings.NewReader(body))
	request.Header = header
	recorder := httptest.NewRecorder()
	r.ServeHTTP(recorder, request)
	return recorder
}

func newInstallHeader() http.Header {
	return http.Header{"X-Install-Id": {uuid.NewString()}}
}

func TestFaultAppliesOnlyToItsInstall(t *testing.T) {
	router, faultyInstall := newRouter(t), newInstallHeader()

	router.sendRequest(http.MethodPut, "/dev/translator", `{"failure":"refusal","delayMs":0}`, faultyInstall)

	assert.Equal(t, translation.ErrEngineRefused.Error(), router.sendRequest(http.MethodGet, "/engine", "", faultyInstall).Body.String())
	assert.Empty(t, router.sendRequest(http.MethodGet, "/engine", "", newInstallHeader()).Body.String())
}

func TestUnknownFailureIsRefused(t *testing.T) {
	actual := newRouter(t).sendRequest(http.MethodPut, "/dev/translator", `{"failure":"unknown"}`, newInstallHeader())

	assert.Equal(t, http.StatusBadRequest, actual.Code)
}

func TestCodeRouteReturnsLastCodeOfAddress(t *testing.T) {
	router := newRouter(t)
	require.NoError(t, router.mailer.SendCode(t.Context(), "fan@example.com", "123456", "en"))
	require.NoError(t, router.mailer.SendCode(t.Context(), "other@example.com", "654321", "en"))

	actual := router.sendRequest(http.MethodGet, "/dev/code?email=Fan@Example.com", "", http.Header{})

	assert.JSONEq(t, `{"code":"123456"}`, actual.Body.String())
}

func TestCORSAllowsOnlyLocalOrigins(t *testing.T) {
	expectedByOrigin := map[string]int{
		"http://localhost:8081":         http.StatusNoContent,
		"http://127.0.0.1:43117":        http.StatusNoContent,
		"http://192.168.1.20:8081":      http.StatusNoContent,
		"https://localhost.example.org": http.StatusForbidden,
	}

	for origin, expected := range expectedByOrigin {
		actual := newRouter(t).sendRequest(http.MethodOptions, "/engine", "", http.Header{"Origin": {origin}})

		assert.Equal(t, expected, actual.Code, origin)
	}
}
