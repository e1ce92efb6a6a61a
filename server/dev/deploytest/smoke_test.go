//go:build deployment

package deploytest

import (
	"net/http"
	"net/url"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
)

// TestSmoke follows docs/deployment.md from an empty database. Each step builds on the earlier ones.
func TestSmoke(t *testing.T) {
	town := newDeployment(t)
	town.newCommand("migrate").runToCompletion()
	town.newCommand("grant-role", moderatorPhone, "moderator").runToCompletion()
	server := town.startInstance()
	server.waitUntilReady()

	const residentPhone = "13700000002"
	moderator, resident, merchant := town.signIn(server, moderatorPhone), town.signIn(server, residentPhone), town.signIn(server, "13700000003")
	imageURL := requireSuccess(t, server.url, newUploadRequest(resident.token)).URL
	listing := server.call(resident, http.MethodPost, "/listings", buildListingBody("二手缝纫机转让", imageURL))
	approveContent(server, moderator, "listing", listing.ID)
	searchPath := "/listings?q=" + url.QueryEscape("缝纫机")

	t.Run("a guest finds the approved listing and its photo", func(t *testing.T) {
		results := server.call(user{}, http.MethodGet, searchPath, nil).Items
		require.Len(t, results, 1)
		assert.Equal(t, listing.ID, results[0].ID)
		assert.Equal(t, "image/jpeg", http.DetectContentType(server.call(user{}, http.MethodGet, imageURL, nil).body))
	})

	t.Run("a paid order that the store rejects is refunded by a job", func(t *testing.T) {
		order := server.call(resident, http.MethodPost, "/orders", openStore(server, moderator, merchant, "online"))
		orderPath := "/orders/" + order.ID.String()
		server.call(resident, http.MethodPost, orderPath+"/payments", nil)
		callback, err := town.gateway.buildPaymentCallback(order.ID)
		require.NoError(t, err)
		requireSuccess(t, server.url, callback)
		server.call(merchant, http.MethodPatch, orderPath+"/status", jsonObject{"status": "cancelled", "reason": "面卖完了"})

		assert.EventuallyWithT(t, func(collect *assert.CollectT) {
			assert.Contains(collect, string(server.call(resident, http.MethodGet, orderPath, nil).body), `"payState":"refunded"`)
		}, waitTimeout, pollInterval)
	})

	t.Run("metrics are served only on their own address", func(t *testing.T) {
		request := newRequest("", http.MethodGet, "/metrics", nil)
		assert.Contains(t, string(requireSuccess(t, server.metricsURL, request).body), "zhenhao_http_request_duration_seconds")
		_, err := sendForSuccess(server.url, request)
		assert.ErrorContains(t, err, "404")
	})

	t.Run("the log holds no personal data", func(t *testing.T) {
		log := server.readLog()
		assert.Contains(t, log, `"request_id"`)
		for _, secret := range []string{residentPhone, resident.token, "缝纫机"} {
			assert.NotContains(t, log, secret)
		}
	})

	t.Run("SIGTERM stops the server cleanly", func(t *testing.T) {
		assert.NoError(t, server.stop(syscall.SIGTERM))
	})

	t.Run("a restored backup serves the same sessions, listings and photos", func(t *testing.T) {
		dumpPath := filepath.Join(t.TempDir(), "zhenhao.dump")
		newProcess(t, "pg_dump", "--format=custom", "--file="+dumpPath, town.postgres.url).runToCompletion()
		require.NoError(t, local.DropDatabase(t.Context(), town.postgres.url))
		require.NoError(t, local.CreateDatabase(t.Context(), town.postgres.url))
		newProcess(t, "pg_restore", "--exit-on-error", "--no-owner", "--dbname="+town.postgres.url, dumpPath).runToCompletion()
		restored := town.startInstance()
		restored.waitUntilReady()

		assert.Len(t, restored.call(resident, http.MethodGet, searchPath, nil).Items, 1)
		assert.NotEmpty(t, restored.call(resident, http.MethodGet, imageURL, nil).body)
	})
}
