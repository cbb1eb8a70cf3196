package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/database"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/quota"
	"ttobak/api/internal/ratelimit"
	"ttobak/api/internal/translation"
)

// statusClientClosedRequest keeps a disconnect out of the 5xx logs. No client receives it.
const statusClientClosedRequest = 499

var errInvalidRequest = errors.New("invalid request")

// errorMappings is ordered: the first sentinel that an error wraps decides its response.
var errorMappings = []struct {
	sentinel error
	status   int
	code     contract.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, contract.ErrorCodeInvalidRequest},
	{errRouteNotFound, http.StatusNotFound, contract.ErrorCodeNotFound},
	{context.Canceled, statusClientClosedRequest, contract.ErrorCodeInvalidRequest},

	{auth.ErrInvalidEmail, http.StatusBadRequest, contract.ErrorCodeInvalidEmail},
	{auth.ErrInvalidCode, http.StatusBadRequest, contract.ErrorCodeInvalidCode},
	{auth.ErrInvalidSession, http.StatusUnauthorized, contract.ErrorCodeInvalidSession},
	{auth.ErrMailUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable},

	{quota.ErrInvalidLocalDate, http.StatusBadRequest, contract.ErrorCodeInvalidLocalDate},
	{quota.ErrDuplicateInFlight, http.StatusConflict, contract.ErrorCodeDuplicateInFlight},
	{quota.ErrExhausted, http.StatusTooManyRequests, contract.ErrorCodeQuotaExhausted},
	{quota.ErrReservationLost, http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable},

	{translation.ErrInvalidText, http.StatusBadRequest, contract.ErrorCodeInvalidText},
	{translation.ErrOutputTooLong, http.StatusUnprocessableEntity, contract.ErrorCodeOutputTooLong},
	{translation.ErrEngineRefused, http.StatusUnprocessableEntity, contract.ErrorCodeEngineRefused},
	{translation.ErrEngineFailed, http.StatusBadGateway, contract.ErrorCodeEngineFailed},
	{translation.ErrEngineTimeout, http.StatusGatewayTimeout, contract.ErrorCodeEngineTimeout},

	{entitlement.ErrInvalidReceipt, http.StatusUnprocessableEntity, contract.ErrorCodeInvalidReceipt},
	{entitlement.ErrStoreUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable},

	{backup.ErrInvalidContent, http.StatusBadRequest, contract.ErrorCodeInvalidRequest},
	{backup.ErrUserDeleted, http.StatusUnauthorized, contract.ErrorCodeInvalidSession},
	{backup.ErrNotFound, http.StatusNotFound, contract.ErrorCodeNotFound},
	{backup.ErrPhotoMissing, http.StatusConflict, contract.ErrorCodePhotoMissing},
	{backup.ErrCardDeleted, http.StatusGone, contract.ErrorCodeCardDeleted},
	{backup.ErrRevisionConflict, http.StatusPreconditionFailed, contract.ErrorCodeRevisionConflict},
	{backup.ErrSizeLimitExceeded, http.StatusRequestEntityTooLarge, contract.ErrorCodeSizeLimitExceeded},
	{backup.ErrCountLimitExceeded, http.StatusUnprocessableEntity, contract.ErrorCodeCountLimitExceeded},
	{backup.ErrStorageUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable},
}

func abortWithInvalidRequest(c *gin.Context, cause error) {
	abortWithError(c, fmt.Errorf("%w: %w", errInvalidRequest, cause))
}

// abortWithError writes the coded response for err, and records err for the request log.
func abortWithError(c *gin.Context, err error) {
	status, body := convertError(err)
	c.Error(err).Meta = body.Code
	if body.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(status, body)
}

// convertError returns the status and body for err. The body of a 5xx omits the cause.
func convertError(err error) (int, contract.Error) {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		message := fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit)
		return http.StatusRequestEntityTooLarge, contract.Error{Code: contract.ErrorCodeSizeLimitExceeded, Message: message}
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		seconds := max(1, int(math.Ceil(exceeded.RetryAfter.Seconds())))
		return http.StatusTooManyRequests, contract.Error{Code: contract.ErrorCodeRateLimited, Message: exceeded.Error(), RetryAfterSeconds: &seconds}
	}
	for _, mapping := range errorMappings {
		if !errors.Is(err, mapping.sentinel) {
			continue
		}
		if mapping.status >= http.StatusInternalServerError {
			err = mapping.sentinel
		}
		return mapping.status, contract.Error{Code: mapping.code, Message: err.Error()}
	}
	if database.IsUnavailable(err) {
		return http.StatusServiceUnavailable, contract.Error{Code: contract.ErrorCodeServiceUnavailable, Message: "database is unavailable"}
	}
	return http.StatusInternalServerError, contract.Error{Code: contract.ErrorCodeInternalError, Message: "internal error"}
}
