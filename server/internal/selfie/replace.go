package selfie

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"hometime/server/internal/model"
	"hometime/server/internal/store"
)

// databaseTimeout limits each transaction, because an upload as a whole can take much longer.
const databaseTimeout = 4 * time.Second

// Replace makes upload the selfie of the session's delegate. The new file is durable before the
// database refers to it and the previous file is removed last, so any failure keeps a valid selfie.
func (s *Storage) Replace(
	ctx context.Context, database *store.Store, session model.Session, upload io.ReadSeeker, now time.Time,
) (model.Delegate, error) {
	selfieID, err := s.saveUpload(ctx, database, session.DelegateID, upload, now)
	if err != nil {
		return model.Delegate{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	delegate, previousSelfieID, err := database.ReplaceSelfie(ctx, session, selfieID, now)
	switch {
	case err == nil && previousSelfieID != nil:
		s.Remove(ctx, *previousSelfieID)
	case model.GetErrorCode(err) != "":
		// Only a refusal proves that nothing was committed. RemoveOrphans decides after other errors.
		s.Remove(ctx, selfieID)
	}
	return delegate, err
}

// saveUpload counts the upload before decoding it, so the daily limit also bounds decoding work.
func (s *Storage) saveUpload(
	ctx context.Context, database *store.Store, delegateID uuid.UUID, upload io.ReadSeeker, now time.Time,
) (uuid.UUID, error) {
	pixelCount, err := readPixelCount(upload)
	if err != nil {
		return uuid.Nil, err
	}
	selfieID := uuid.New()
	startCtx, cancelStart := context.WithTimeout(ctx, databaseTimeout)
	defer cancelStart()
	if err := database.StartSelfieUpload(startCtx, delegateID, selfieID, now); err != nil {
		return uuid.Nil, err
	}

	content, err := s.normalizeImage(ctx, upload, pixelCount)
	if err == nil {
		err = s.writeFile(selfieID, content)
	}
	if isServerFailure := err != nil && model.GetErrorCode(err) == ""; isServerFailure {
		refundCtx, cancelRefund := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
		defer cancelRefund()
		err = errors.Join(err, database.RefundSelfieUpload(refundCtx, delegateID, now))
	}
	return selfieID, err
}
