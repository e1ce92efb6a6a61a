//go:build deployment

package deploytest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/terms"
)

const (
	bucketName      = "zhenhao"
	accessKeyID     = "deploytest"
	secretAccessKey = "deploytest-secret"
	gatewaySecret   = "whsec_ZGVwbG95dGVzdC1nYXRld2F5LXNlY3JldA=="
	moderatorPhone  = "13700000001"
)

// deployment is a town's backing services and the production binary.
type deployment struct {
	t           *testing.T
	binaryPath  string
	postgres    service
	redis       service
	objectStore service
	gateway     *gateway
	// extraEnvironment is appended to the settings of every later command.
	extraEnvironment []string
}

type instance struct {
	service
	metricsURL string
}

type user struct {
	id    uuid.UUID
	token string
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binaryPath, "../../cmd/server").CombinedOutput()
	require.NoError(t, err, string(output))
	return &deployment{
		t: t, binaryPath: binaryPath,
		postgres: startPostgres(t), redis: startRedis(t), objectStore: startObjectStore(t), gateway: startGateway(t),
	}
}

func (d *deployment) newCommand(arguments ...string) *process {
	command := newProcess(d.t, append([]string{d.binaryPath}, arguments...)...)
	command.environment = append([]string{
		"DATABASE_URL=" + d.postgres.url,
		"REDIS_URL=" + d.redis.url,
		"APP_SECRET=deploytest-secret-of-at-least-32-characters",
		"TOWN_NAME=织里镇", "TOWN_LAT=30.8585", "TOWN_LNG=120.2465", "TOWN_AREAS=利济路,富民路",
		"OPERATOR_NAME=运营方", "OPERATOR_CONTACT=operator@example.com",
		"S3_ENDPOINT=" + d.objectStore.url, "S3_BUCKET=" + bucketName,
		"S3_ACCESS_KEY_ID=" + accessKeyID, "S3_SECRET_ACCESS_KEY=" + secretAccessKey,
		"SMS_GATEWAY_URL=" + d.gateway.url, "SMS_GATEWAY_SECRET=" + gatewaySecret,
		"PAYMENT_GATEWAY_URL=" + d.gateway.url, "PAYMENT_GATEWAY_SECRET=" + gatewaySecret,
	}, d.extraEnvironment...)
	return command
}

// startInstance starts `server serve` without waiting for it.
func (d *deployment) startInstance() instance {
	address, metricsAddress := "127.0.0.1:"+reservePort(d.t), "127.0.0.1:"+reservePort(d.t)
	command := d.newCommand("serve")
	command.environment = append(command.environment, "LISTEN_ADDRESS="+address, "METRICS_ADDRESS="+metricsAddress)
	command.start()
	return instance{service: service{process: command, url: "http://" + address}, metricsURL: "http://" + metricsAddress}
}

func (i instance) waitUntilReady() {
	i.t.Helper()
	waitUntil(i.t, "the instance is ready", func() error {
		_, err := sendForSuccess(i.url, newRequest("", http.MethodGet, "/readyz", nil))
		return err
	})
}

func (i instance) call(caller user, method, path string, body jsonObject) apiResponse {
	i.t.Helper()
	return requireSuccess(i.t, i.url, newRequest(caller.token, method, path, body))
}

// signIn takes phone through the SMS gateway and accepts the terms.
func (d *deployment) signIn(server instance, phone string) user {
	d.t.Helper()
	server.call(user{}, http.MethodPost, "/auth/code", jsonObject{"phone": phone})
	session := server.call(user{}, http.MethodPost, "/auth/verify", jsonObject{"phone": phone, "code": d.gateway.getCode(phone)})
	signedIn := user{id: session.User.ID, token: session.Token}
	server.call(signedIn, http.MethodPost, "/me/terms-acceptance", jsonObject{"termsVersion": terms.CurrentVersion})
	return signedIn
}

// openStore makes merchant the owner of an open store with one dish, and returns the body of an order for it.
func openStore(server instance, moderator, merchant user, payMethod string) jsonObject {
	server.call(moderator, http.MethodPut, "/moderation/users/"+merchant.id.String()+"/roles/merchant", nil)
	store := server.call(merchant, http.MethodPost, "/stores", jsonObject{
		"name": "老街面馆", "hoursText": "10:00–21:00", "open": true, "supportsDelivery": false, "supportsPickup": true,
		"deliveryFeeFen": 0, "packagingFeeFen": 100, "minOrderFen": 0,
	})
	dish := server.call(merchant, http.MethodPost, "/stores/"+store.ID.String()+"/items", jsonObject{"name": "雪菜肉丝面", "priceFen": 1500})
	return jsonObject{"storeId": store.ID, "items": []jsonObject{{"itemId": dish.ID, "qty": 2}}, "mode": "pickup", "payMethod": payMethod}
}

func approveContent(server instance, moderator user, targetType string, id uuid.UUID) {
	server.call(moderator, http.MethodPost, "/moderation/decisions",
		jsonObject{"targetType": targetType, "targetId": id, "contentVersion": 1, "decision": "approve"})
}

func buildListingBody(title string, imageURLs ...string) jsonObject {
	return jsonObject{
		"category": "sell", "title": title, "description": "去年买的，保养得很好，可以上门看货。",
		"contactPhone": "13700000099", "imageUrls": append([]string{}, imageURLs...),
	}
}
