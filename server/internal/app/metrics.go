package app

import (
	"context"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

const metricQueryTimeout = 2 * time.Second

func (a *App) buildMetricsRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(a.pool, "zhenhao"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "zhenhao_sockets", Help: "Authenticated WebSocket connections to this instance."},
			func() float64 { return float64(a.hub.CountSockets()) }),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "zhenhao_retrying_jobs", Help: "Jobs that have needed more than one attempt, across all instances."},
			a.countRetryingJobs),
	)
	return registry
}

func (a *App) countRetryingJobs() float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricQueryTimeout)
	defer cancel()
	jobCount, err := a.Jobs.CountRetryingJobs(ctx)
	if err != nil {
		return math.NaN()
	}
	return float64(jobCount)
}
