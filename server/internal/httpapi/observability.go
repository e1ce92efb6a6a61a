package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests gives each request an ID, a log line and a latency sample. It records the route
// pattern rather than the URL, and no address, because both can hold personal data.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "zhenhao_http_request_duration_seconds",
		Help: "Time to answer a request, by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")
		c.Next()

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		duration := time.Since(startTime)
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("route", route),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", duration.Milliseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
