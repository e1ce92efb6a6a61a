package main

import (
	"encoding/json"
	"net"
	"net/http"
	"net/http/httptest"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/input"
)

// newRouter adds CORS for the browser preview, and the /dev routes, in front of the API.
func newRouter(instance *app.App, fakes *local.Fakes) http.Handler {
	engine := gin.New()
	// The cors middleware skips a request without Origin, such as an <img>'s. The browser caches that response
	// and reuses it for a later fetch of the same image, which then needs the header.
	engine.Use(func(c *gin.Context) { c.Header("Access-Control-Allow-Origin", "*") })
	engine.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key", "X-Terms-Version", "Cache-Control"},
		ExposeHeaders:   []string{"Retry-After"},
	}))
	signInRoutes := engine.Group("/dev", requireLoopback)
	signInRoutes.GET("/sms", func(c *gin.Context) {
		code := fakes.SMS.GetLastCode(input.NormalizePhone(c.Query("phone")))
		if code == "" {
			c.JSON(http.StatusNotFound, gin.H{"code": "sms_not_found", "message": "No code was sent to this phone."})
			return
		}
		c.JSON(http.StatusOK, gin.H{"code": code})
	})
	signInRoutes.POST("/sessions", func(c *gin.Context) { createSession(c, instance) })
	engine.NoRoute(gin.WrapH(fakes.Payments.ServePaymentPage(instance.Handler)))
	return engine
}

// requireLoopback keeps the routes that sign anyone in from the network, on which the API listens for phones.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatusJSON(http.StatusForbidden, gin.H{"code": "loopback_only", "message": "This route answers loopback addresses only."})
	}
}

// createSession answers like POST /auth/verify, without a code.
func createSession(c *gin.Context, instance *app.App) {
	var userOptions local.UserOptions
	if c.BindJSON(&userOptions) != nil {
		return
	}
	_, token, err := local.SignIn(c.Request.Context(), instance, userOptions)
	if err != nil {
		c.JSON(http.StatusInternalServerError, gin.H{"code": "sign_in_failed", "message": err.Error()})
		return
	}
	request := httptest.NewRequestWithContext(c.Request.Context(), http.MethodGet, "/me", nil)
	request.Header.Set("Authorization", "Bearer "+token)
	account := httptest.NewRecorder()
	instance.Handler.ServeHTTP(account, request)
	c.JSON(account.Code, gin.H{"token": token, "user": json.RawMessage(account.Body.Bytes())})
}
