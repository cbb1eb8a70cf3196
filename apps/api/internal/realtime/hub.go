// Package realtime delivers change notifications to the subscribers of every server instance,
// through PostgreSQL's LISTEN and NOTIFY. Delivery is best effort: clients refetch on reconnection.
package realtime

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"ttobak/api/internal/subject"
)

const (
	channelName            = "ttobak_changes"
	subscriptionBufferSize = 16
)

// Topic names the data that changed.
type Topic string

// The topics.
const (
	TopicQuota       Topic = "quota"
	TopicEntitlement Topic = "entitlement"
	TopicBackup      Topic = "backup"
)

// Causes with which a hub ends a subscription.
var (
	ErrSessionEnded = errors.New("session ended")
	ErrInterrupted  = errors.New("notification stream was interrupted")
)

// A notification reports a change to Topic or, without one, the end of SessionID.
type notification struct {
	Owner     subject.Key `json:"owner"`
	Topic     Topic       `json:"topic,omitzero"`
	SessionID uuid.UUID   `json:"sessionId,omitzero"`
}

type subscription struct {
	sessionID uuid.UUID
	topics    chan Topic
	cancel    context.CancelCauseFunc
}

// Hub holds one instance's subscriptions.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[subject.Key][]*subscription
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{subscriptions: map[subject.Key][]*subscription{}}
}

// Subscribe delivers owner's changes until the returned context ends: with ctx, or with the cause
// ErrSessionEnded or ErrInterrupted. sessionID is uuid.Nil for a guest.
func (h *Hub) Subscribe(ctx context.Context, owner subject.Key, sessionID uuid.UUID) (context.Context, <-chan Topic) {
	ctx, cancel := context.WithCancelCause(ctx)
	added := &subscription{sessionID: sessionID, topics: make(chan Topic, subscriptionBufferSize), cancel: cancel}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[owner] = append(h.subscriptions[owner], added)
	context.AfterFunc(ctx, func() { h.removeSubscription(owner, added) })
	return ctx, added.topics
}

// InterruptAll ends every subscription with ErrInterrupted.
func (h *Hub) InterruptAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscriber := range subscriptions {
			subscriber.cancel(ErrInterrupted)
		}
	}
}

func (h *Hub) removeSubscription(owner subject.Key, removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[owner] = slices.DeleteFunc(h.subscriptions[owner], func(s *subscription) bool { return s == removed })
	if len(h.subscriptions[owner]) == 0 {
		delete(h.subscriptions, owner)
	}
}

func (h *Hub) dispatchNotification(received notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriber := range h.subscriptions[received.Owner] {
		switch {
		case received.Topic != "":
			subscriber.sendTopic(received.Topic)
		case received.SessionID == subscriber.sessionID:
			subscriber.cancel(ErrSessionEnded)
		}
	}
}

// sendTopic never blocks: a subscriber whose buffer is full is interrupted instead.
func (s *subscription) sendTopic(topic Topic) {
	select {
	case s.topics <- topic:
	default:
		s.cancel(ErrInterrupted)
	}
}
