package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/ratelimit"
	"ttobak/api/internal/subject"
)

// ipv6PrefixLength is the size of the network that one subscriber controls.
const ipv6PrefixLength = 64

// A caller is the authenticated sender of a request. A guest has the zero session.
type caller struct {
	subject subject.Key
	session auth.Session
}

type callerKey struct{}

// getCaller takes the *gin.Context that a strict handler receives, and returns the request's own
// context and its caller. Gin reuses its context, so that must not reach the domain packages.
func getCaller(ginContext context.Context) (context.Context, caller) {
	ctx := ginContext.(*gin.Context).Request.Context()
	return ctx, ctx.Value(callerKey{}).(caller)
}

// admitRequests applies each operation's timeout, body limit, authentication, schema and IP limit.
func (h *Handlers) admitRequests(operations map[operationKey]*operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		current := operations[operationKey{method: c.Request.Method, ginPath: c.FullPath()}]
		ctx, cancel := context.WithTimeout(c.Request.Context(), current.timeout)
		defer cancel()

		sender, err := h.authenticateRequest(ctx, current, c.Request.Header)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(ctx, callerKey{}, sender))
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.maxBodyByteCount)

		if err := validateRequest(ctx, c, current); err != nil {
			abortWithInvalidRequest(c, err)
			return
		}
		if err := h.countRequest(ctx, current, c.ClientIP()); err != nil {
			abortWithError(c, err)
			return
		}
		c.Next()
	}
}

func (h *Handlers) authenticateRequest(ctx context.Context, current *operation, header http.Header) (caller, error) {
	if !current.requiresInstallID {
		return caller{}, nil
	}
	installID, err := uuid.Parse(header.Get("X-Install-Id"))
	if err != nil {
		return caller{}, fmt.Errorf("%w: header X-Install-Id is not a UUID", errInvalidRequest)
	}
	authorization := header.Get("Authorization")
	if !current.acceptsToken || (authorization == "" && current.acceptsGuest) {
		return caller{subject: subject.ForInstall(installID)}, nil
	}
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return caller{}, auth.ErrInvalidSession
	}
	return h.authenticateUser(ctx, token)
}

func (h *Handlers) authenticateUser(ctx context.Context, token string) (caller, error) {
	session, err := h.Sessions.VerifyToken(ctx, token)
	if err != nil {
		return caller{}, err
	}
	return caller{subject: subject.ForUser(session.UserID), session: session}, nil
}

func validateRequest(ctx context.Context, c *gin.Context, current *operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(ctx, &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      current.route,
		Options:    current.validationOptions,
	})
}

func (h *Handlers) countRequest(ctx context.Context, current *operation, clientIP string) error {
	if current.hourlyLimitPerIP == 0 {
		return nil
	}
	rule := ratelimit.Rule{Name: current.route.Operation.OperationID + "-per-ip", MaxCount: current.hourlyLimitPerIP, Window: time.Hour}
	return h.Limiter.CountAttempt(ctx, rule, getClientNetwork(clientIP))
}

// getClientNetwork returns an IPv4 address as it is, and the /64 prefix of an IPv6 address.
func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}
