package worker

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"

	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/sms"
	"hometime/server/internal/store"
)

const (
	deliveryTaskType = "outbox:deliver"
	// sendTimeout leaves part of store.OutboxLease for recording the results.
	sendTimeout = 10 * time.Second
	// maxAttemptCount ends the retries after about 24 hours.
	maxAttemptCount = 100
)

// deliveryResult is the "result" label of hometime_deliveries_total.
type deliveryResult string

const (
	resultSent         deliveryResult = "sent"
	resultSkipped      deliveryResult = "skipped"
	resultUnregistered deliveryResult = "unregistered"
	resultFailed       deliveryResult = "failed"
	resultRetry        deliveryResult = "retry"
)

var errPushSkipped = errors.New("push is obsolete or has no reachable device")

func (w *Worker) handleDeliveryTask(ctx context.Context, task *asynq.Task) error {
	var claim store.OutboxClaim
	if err := json.Unmarshal(task.Payload(), &claim); err != nil {
		return fmt.Errorf("decode outbox claim: %w", err)
	}
	now := w.Now()
	deliveries, err := w.Store.StartDeliveries(ctx, claim, now)
	if err != nil || len(deliveries) == 0 {
		return err
	}

	var finishedRowIDs []int64
	var unregisteredTokens []string
	for index, result := range w.sendConcurrently(ctx, deliveries) {
		if result != resultRetry {
			finishedRowIDs = append(finishedRowIDs, deliveries[index].RowID)
		}
		if result == resultUnregistered {
			unregisteredTokens = append(unregisteredTokens, deliveries[index].DeviceToken)
		}
	}
	return w.Store.FinishDeliveries(ctx, finishedRowIDs, unregisteredTokens, now)
}

func (w *Worker) sendConcurrently(ctx context.Context, deliveries []model.Delivery) []deliveryResult {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	results := make([]deliveryResult, len(deliveries))
	var sends sync.WaitGroup
	for index, delivery := range deliveries {
		sends.Go(func() { results[index] = w.attemptDelivery(ctx, delivery) })
	}
	sends.Wait()
	return results
}

func (w *Worker) attemptDelivery(ctx context.Context, delivery model.Delivery) deliveryResult {
	channel := delivery.Notification.Channel
	err := w.sendNotification(ctx, delivery)
	result := classifySendError(err, delivery.AttemptCount)
	if result == resultRetry || result == resultFailed {
		slog.WarnContext(ctx, "delivery failed", "channel", channel, "outboxRowId", delivery.RowID,
			"attemptCount", delivery.AttemptCount, "result", result, "error", err)
	}
	w.deliveryCounter.WithLabelValues(string(channel), string(result)).Inc()
	return result
}

func (w *Worker) sendNotification(ctx context.Context, delivery model.Delivery) error {
	if delivery.Notification.Channel == model.NotificationChannelSMS {
		return w.SMSSender.Send(ctx, delivery.Notification.Phone, renderSMS(delivery, w.PublicURL))
	}
	sender, isReachable := w.PushSenders[delivery.Platform]
	if !isReachable || delivery.IsObsolete() {
		return errPushSkipped
	}
	message, err := renderPush(delivery)
	if err != nil {
		return err
	}
	return sender.Send(ctx, delivery.DeviceToken, message)
}

func classifySendError(err error, attemptCount int) deliveryResult {
	switch {
	case err == nil:
		return resultSent
	case errors.Is(err, errPushSkipped):
		return resultSkipped
	case errors.Is(err, push.ErrUnregistered):
		return resultUnregistered
	case errors.Is(err, push.ErrRejected), errors.Is(err, sms.ErrRejected), attemptCount >= maxAttemptCount:
		return resultFailed
	default:
		return resultRetry
	}
}
