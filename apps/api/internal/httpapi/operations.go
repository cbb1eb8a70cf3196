package httpapi

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"ttobak/api"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/config"
)

const (
	defaultMaxBodyByteCount = 16 << 10
	maxReceiptBodyByteCount = 128 << 10
	defaultTimeout          = 28 * time.Second
	// UploadTimeout is the longest request timeout. It allows 8 MiB on a slow mobile network.
	UploadTimeout = 3 * time.Minute
)

// operationLimits holds what openapi.yaml states only in prose. A zero field selects the default.
type operationLimits struct {
	maxBodyByteCount int64
	timeout          time.Duration
	hourlyLimitPerIP int
	// hasOpaqueBody leaves the body to the handler. Schema validation would decode megabytes of ink
	// points into maps.
	hasOpaqueBody bool
}

// An operation is one method and path of openapi.yaml, with the checks that precede its handler.
type operation struct {
	operationLimits
	requiresInstallID bool
	acceptsToken      bool
	acceptsGuest      bool
	route             *routers.Route
	validationOptions *openapi3filter.Options
}

type operationKey struct {
	method  string
	ginPath string
}

func loadOperations(settings config.Server) (map[operationKey]*operation, error) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	uploadLimits := operationLimits{maxBodyByteCount: backup.MaxFileByteCount, timeout: UploadTimeout, hasOpaqueBody: true}
	limitsByOperationID := map[string]operationLimits{
		"translateMessage": {hourlyLimitPerIP: settings.TranslateLimitPerIP},
		"sendCode":         {hourlyLimitPerIP: settings.CodeLimitPerIP},
		"submitReceipt":    {hourlyLimitPerIP: settings.ReceiptLimitPerIP, maxBodyByteCount: maxReceiptBodyByteCount},
		"recordEvents":     {hourlyLimitPerIP: settings.EventLimitPerIP},
		"putCard":          uploadLimits,
		"putCardPhoto":     uploadLimits,
	}

	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]*operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			key := operationKey{method: method, ginPath: ginPathReplacer.Replace(path)}
			operations[key] = newOperation(route, limitsByOperationID[definition.OperationID])
		}
	}
	return operations, nil
}

func newOperation(route *routers.Route, limits operationLimits) *operation {
	limits.maxBodyByteCount = cmp.Or(limits.maxBodyByteCount, defaultMaxBodyByteCount)
	limits.timeout = cmp.Or(limits.timeout, defaultTimeout)
	options := &openapi3filter.Options{
		ExcludeRequestBody:  limits.hasOpaqueBody,
		SkipSettingDefaults: true,
		// The handler binds the validated value. Decoding again would match keys case-insensitively.
		KeepValidatedValue: true,
	}
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return "/" + strings.Join(err.JSONPointer(), "/") + ": " + err.Reason
	})

	created := &operation{operationLimits: limits, route: route, validationOptions: options}
	for _, requirement := range dereference(route.Operation.Security, route.Spec.Security) {
		_, hasToken := requirement["bearerToken"]
		created.requiresInstallID = true
		created.acceptsToken = created.acceptsToken || hasToken
		created.acceptsGuest = created.acceptsGuest || !hasToken
	}
	// authenticateRequest enforces the requirements. The validator would buffer the body to repeat that.
	route.Operation.Security = openapi3.NewSecurityRequirements()
	return created
}
