package api

import (
	"context"
	"crypto/rand"
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type requestIDKey struct{}

// observeRequests gives each request an id, and records it in the access log and the metrics.
func observeRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "hometime_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: append([]float64{0.001, 0.0025}, prometheus.DefBuckets...),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		ctx := context.WithValue(c.Request.Context(), requestIDKey{}, requestID)
		c.Request = c.Request.WithContext(ctx)
		c.Header("X-Request-Id", requestID)

		c.Next()

		route, status, duration := getRouteLabel(c), c.Writer.Status(), time.Since(startedAt)
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		slog.LogAttrs(ctx, slog.LevelInfo, "request", slog.String("route", route), slog.Int("status", status),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000))
	}
}

// getRouteLabel holds no text of the client's: a path can contain an invitation token, and
// arbitrary methods would create unlimited time series.
func getRouteLabel(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

// NewLogHandler wraps handler, and adds "requestId" to each record whose context is a request's.
func NewLogHandler(handler slog.Handler) slog.Handler {
	return requestIDLogHandler{handler}
}

type requestIDLogHandler struct {
	slog.Handler
}

func (h requestIDLogHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDLogHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return NewLogHandler(h.Handler.WithAttrs(attributes))
}

func (h requestIDLogHandler) WithGroup(name string) slog.Handler {
	return NewLogHandler(h.Handler.WithGroup(name))
}
