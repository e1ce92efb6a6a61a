package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/session"
)

// RouterOptions holds what the middleware needs.
type RouterOptions struct {
	Sessions *session.Manager
	// Sockets serves GET /ws.
	Sockets http.Handler
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies lists the networks whose X-Forwarded-For header names the client.
	TrustedProxies []string
}

// NewRouter returns the handler for every public route.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(options.Logger, options.Metrics), detectLanguage, recoverPanic)
	engine.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })
	engine.GET("/ws", gin.WrapH(options.Sockets))

	handler := openapi.NewStrictHandlerWithOptions(server, []openapi.StrictMiddlewareFunc{detachContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeDecodeError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	guard := requestGuard{operations: operations, sessions: options.Sessions, termsVersion: server.PublicConfig.TermsVersion}
	openapi.RegisterHandlersWithOptions(engine.Group("", guard.admitRequest), handler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodeError(c, err) },
	})

	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.CompressionLevel(1))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(engine), nil
}

// detachContext hands handlers a copy of the pooled gin.Context, which database/sql may read after the request ends.
func detachContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
