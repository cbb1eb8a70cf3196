package httpapi

import (
	"context"

	"ttobak/api/internal/analytics"
	"ttobak/api/internal/httpapi/contract"
)

// RecordEvents handles POST /events.
func (h *Handlers) RecordEvents(ctx context.Context, request contract.RecordEventsRequestObject) (contract.RecordEventsResponseObject, error) {
	ctx, _ = getCaller(ctx)
	events := make([]analytics.Event, len(request.Body.Events))
	for index, event := range request.Body.Events {
		events[index] = analytics.Event{Name: string(event.Name), OccurredAt: event.OccurredAt}
	}
	return contract.RecordEvents204Response{}, h.Analytics.RecordEvents(ctx, events)
}
