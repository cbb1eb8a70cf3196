package httpapi

import (
	"context"
	"time"

	"ttobak/api/internal/httpapi/contract"
)

const readinessTimeout = 3 * time.Second

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(context.Context, contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	return contract.GetHealth200JSONResponse{Status: contract.ProbeResultStatusOk}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ contract.GetReadinessRequestObject) (contract.GetReadinessResponseObject, error) {
	ctx, _ = getCaller(ctx)
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return contract.GetReadiness200JSONResponse{Status: contract.ProbeResultStatusOk}, h.Pool.Ping(ctx)
}
