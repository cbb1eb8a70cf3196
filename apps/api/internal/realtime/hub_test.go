package realtime

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/subject"
)

func TestSlowSubscriberIsInterruptedWithoutBlockingOthers(t *testing.T) {
	hub, owner := NewHub(), subject.ForUser(uuid.New())
	slowContext, _ := hub.Subscribe(t.Context(), owner, uuid.New())
	_, topics := hub.Subscribe(t.Context(), owner, uuid.New())

	for range subscriptionBufferSize + 1 {
		hub.dispatchNotification(notification{Owner: owner, Topic: TopicBackup})
		assert.Equal(t, TopicBackup, <-topics)
	}

	assert.ErrorIs(t, context.Cause(slowContext), ErrInterrupted)
}

func TestEndedSubscriptionIsRemoved(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		ctx, cancel := context.WithCancel(t.Context())
		hub.Subscribe(ctx, subject.ForInstall(uuid.New()), uuid.Nil)

		cancel()
		synctest.Wait()

		assert.Empty(t, hub.subscriptions)
	})
}
