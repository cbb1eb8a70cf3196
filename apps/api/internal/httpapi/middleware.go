package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequests logs one line per request. It holds the route pattern, never the URL, a header or a
// body. The cause of a 4xx can quote the request, so only its code is logged.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime, requestID := time.Now(), uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.Any("code", lastError.Meta))
			if c.Writer.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanics() gin.HandlerFunc {
	// A nil writer turns off Gin's own report, which dumps the request's headers.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
