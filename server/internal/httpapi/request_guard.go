package httpapi

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/session"
)

const (
	// requestTimeout ends a request just before the app's own timeout of 15 seconds.
	requestTimeout = 14 * time.Second
	uploadTimeout  = 90 * time.Second
)

// requestGuard enforces what the OpenAPI document declares, before any handler runs.
type requestGuard struct {
	operations   map[operationKey]operation
	sessions     *session.Manager
	termsVersion string
}

type callerKey struct{}

type caller struct {
	viewer   model.Viewer
	clientIP string
}

// getViewer returns the caller of the request; a guest has the zero ID.
func getViewer(ctx context.Context) model.Viewer {
	return ctx.Value(callerKey{}).(caller).viewer
}

// getClientIP returns the caller's address, taken from X-Forwarded-For only behind a trusted proxy.
func getClientIP(ctx context.Context) string {
	return ctx.Value(callerKey{}).(caller).clientIP
}

func (g requestGuard) admitRequest(c *gin.Context) {
	requested := g.operations[operationKey{c.Request.Method, c.FullPath()}]
	timeout := requestTimeout
	if requested.isUpload {
		timeout = uploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()

	ctx, err := g.checkRequest(ctx, c, requested)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// checkRequest authorises the caller before it reads the body, and returns the handler's context.
func (g requestGuard) checkRequest(ctx context.Context, c *gin.Context, requested operation) (context.Context, error) {
	viewer, err := g.authenticate(ctx, c.GetHeader("Authorization"), requested)
	if err != nil {
		return nil, err
	}
	if err := g.authorize(viewer, c.GetHeader("X-Terms-Version"), requested); err != nil {
		return nil, err
	}
	body, err := readBody(c, requested)
	if err != nil {
		return nil, err
	}
	if err := validateRequest(ctx, c, requested); err != nil {
		return nil, err
	}
	if key := c.GetHeader("Idempotency-Key"); key != "" {
		ctx = idempotency.NewContext(ctx, key, c.Request.URL.Path, body)
	}
	return context.WithValue(ctx, callerKey{}, caller{viewer: viewer, clientIP: c.ClientIP()}), nil
}

// authenticate refuses an invalid token even where guests are allowed, so that the app learns that its session ended.
func (g requestGuard) authenticate(ctx context.Context, authorization string, requested operation) (model.Viewer, error) {
	if requested.ignoresToken || authorization == "" {
		return model.Viewer{}, nil
	}
	return g.sessions.Authenticate(ctx, strings.TrimPrefix(authorization, "Bearer "))
}

func (g requestGuard) authorize(viewer model.Viewer, guestTermsVersion string, requested operation) error {
	acceptedVersion := viewer.TermsVersion
	if viewer.IsGuest() {
		acceptedVersion = guestTermsVersion
	}
	switch {
	case viewer.IsGuest() && !requested.allowsGuests:
		return errSignInRequired
	case viewer.IsSuspended && !requested.allowsSuspended:
		return errAccountSuspended
	case requested.requiredRole != "" && !viewer.HasRole(requested.requiredRole):
		return errRoleRequired
	case requested.requiresTerms && acceptedVersion != g.termsVersion:
		return errTermsRequired
	}
	return nil
}
