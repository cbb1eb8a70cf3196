// Package httpapi translates between HTTP and the domain packages. It is the only user of Gin.
package httpapi

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/account"
	"ttobak/api/internal/analytics"
	"ttobak/api/internal/auth"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/config"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/quota"
	"ttobak/api/internal/ratelimit"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/translation"
)

var errRouteNotFound = errors.New("no route matches the method and path")

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Handlers implements the operations of openapi.yaml.
type Handlers struct {
	Pool         *pgxpool.Pool
	Accounts     *account.Service
	Analytics    *analytics.Service
	Backups      *backup.Service
	Codes        *auth.Codes
	Entitlements *entitlement.Service
	Hub          *realtime.Hub
	Limiter      *ratelimit.Limiter
	Quotas       *quota.Service
	Sessions     *auth.Sessions
	Translations *translation.Service
}

// RouterOption adds middleware or routes before the API's own are registered.
type RouterOption = gin.OptionFunc

// NewRouter returns the HTTP handler of the API.
func NewRouter(handlers *Handlers, settings config.Server, logger *slog.Logger, options ...RouterOption) (*gin.Engine, error) {
	operations, err := loadOperations(settings)
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), recoverPanics(), setResponseHeaders)
	router.With(options...)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errRouteNotFound) })
	router.GET("/ws", handlers.openSocket)

	strictHandler := contract.NewStrictHandlerWithOptions(handlers, nil, contract.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	contract.RegisterHandlersWithOptions(router.Group("", handlers.admitRequests(operations)), strictHandler, contract.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
	return router, nil
}

// dereference returns the value of an optional field, or defaultValue if the field is absent.
func dereference[T any](field *T, defaultValue T) T {
	if field == nil {
		return defaultValue
	}
	return *field
}
