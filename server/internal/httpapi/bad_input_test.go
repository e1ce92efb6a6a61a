package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/terms"
)

const maxAllocatedBytesPerOperation = 64 << 20

// badInputFixture is a user with every role who owns one of each resource, so that bad values get past the access checks.
type badInputFixture struct {
	client *apptest.Client
	// idsByPrefix maps the start of a path to the resource that its {id} names.
	idsByPrefix map[string]uuid.UUID
	knownValues map[string]any
}

func newBadInputFixture(server *apptest.Server) badInputFixture {
	client := server.NewUser(model.RoleMerchant, model.RoleRider, model.RoleProductManager, model.RoleModerator)
	create := func(path string, body apptest.JSON) uuid.UUID {
		return apptest.Decode[struct{ ID uuid.UUID }](client.Post(path, body)).ID
	}
	createApproved := func(targetType, path string, body apptest.JSON) uuid.UUID {
		id := create(path, body)
		server.NewUser(model.RoleModerator).Post("/moderation/decisions",
			apptest.JSON{"targetType": targetType, "targetId": id, "contentVersion": 1, "decision": "approve"}).RequireSuccess()
		return id
	}
	const phone = "13912345678"
	client.Post("/me/ai-consent", nil).RequireSuccess()
	listingID := createApproved("listing", "/listings", apptest.BuildListingBody(apptest.JSON{"category": "kidswear"}))
	postID := createApproved("news", "/news", apptest.JSON{"text": "夜市开放"})
	storeID := create("/stores", apptest.JSON{
		"name": "老街面馆", "hoursText": "全天", "open": true, "supportsDelivery": true, "supportsPickup": true,
		"deliveryFeeFen": 0, "packagingFeeFen": 0, "minOrderFen": 0,
	})
	itemID := create("/stores/"+storeID.String()+"/items", apptest.JSON{"name": "面", "priceFen": 1500})
	addressID := create("/addresses", apptest.JSON{"contactName": "阿强", "phone": phone, "detail": "珍贝路 88 号", "lat": 30.86, "lng": 120.25})
	otherUserID := server.NewUser().ID
	return badInputFixture{
		client: client,
		idsByPrefix: map[string]uuid.UUID{
			"/listings": listingID, "/me/favorites": listingID, "/news": postID, "/stores": storeID,
			"/menu-items": itemID, "/addresses": addressID, "/moderation/users": otherUserID,
			"/products": create("/products", apptest.JSON{"listingId": listingID, "name": "女童卫衣", "description": "纯棉加绒，九十到一百三十码"}),
			"/comments": create("/news/"+postID.String()+"/comments", apptest.JSON{"text": "好"}),
			"/orders": create("/orders", apptest.JSON{
				"storeId": storeID, "items": []apptest.JSON{{"itemId": itemID, "qty": 1}}, "mode": "pickup", "payMethod": "onPickup",
			}),
			"/courier-points": create("/courier-points", apptest.JSON{
				"name": "菜鸟驿站", "type": "pickup", "hoursText": "全天", "phone": phone, "addressText": "利济路 1 号", "lat": 30.86, "lng": 120.25,
			}),
		},
		knownValues: map[string]any{
			"userId": otherUserID, "targetId": listingID, "listingId": listingID, "storeId": storeID, "itemId": itemID, "addressId": addressID,
			"phone": phone, "contactPhone": phone, "lat": 30.86, "lng": 120.25, "termsVersion": terms.CurrentVersion, "mode": "pickup",
		},
	}
}

// buildURL fills path with valid parameters, then applies overrides.
func (f badInputFixture) buildURL(path string, parameters openapi3.Parameters, overrides map[string]string) string {
	knownValues := maps.Clone(f.knownValues)
	for prefix, id := range f.idsByPrefix {
		if strings.HasPrefix(path, prefix) {
			knownValues["id"] = id
		}
	}
	query := url.Values{}
	for _, reference := range parameters {
		parameter := reference.Value
		value, isOverridden := overrides[parameter.Name]
		if !isOverridden {
			value = fmt.Sprint(buildValidValue(parameter.Name, parameter.Schema.Value, knownValues))
		}
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		} else if parameter.In == openapi3.ParameterInQuery && (isOverridden || parameter.Required) {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (f badInputFixture) sendBadInput(t *testing.T, method, path string, parameters openapi3.Parameters, body *openapi3.RequestBodyRef) {
	check := func(response *apptest.Response, sent any) {
		assert.Less(t, response.Status, http.StatusInternalServerError, "input %.300s", fmt.Sprint(sent))
	}
	validURL := f.buildURL(path, parameters, nil)
	var validBody any
	if body != nil {
		contentType, rawBodies := "application/json", badBodies
		if body.Value.Content["multipart/form-data"] != nil {
			contentType, rawBodies = "multipart/form-data; boundary=boundary", badUploadBodies
		}
		for _, raw := range rawBodies {
			check(f.client.SendBytes(method, validURL, contentType, []byte(raw)), raw)
		}
		check(f.client.SendBytes(method, validURL, "text/plain", []byte("text")), "text/plain")
		if content := body.Value.Content["application/json"]; content != nil {
			validBody = buildValidValue("", content.Schema.Value, f.knownValues)
			for _, mutation := range buildMutations(validBody, content.Schema.Value, f.knownValues) {
				check(f.client.SendJSON(method, validURL, mutation), mutation)
			}
		}
	}
	for _, parameter := range parameters {
		for _, value := range badParameterValues {
			if parameter.Value.In != openapi3.ParameterInHeader {
				badURL := f.buildURL(path, parameters, map[string]string{parameter.Value.Name: value})
				check(f.client.SendJSON(method, badURL, validBody), badURL)
			} else if !strings.ContainsRune(value, 0) { // HTTP cannot carry NUL in a header.
				check(f.client.WithHeader(parameter.Value.Name, value).SendJSON(method, validURL, validBody), value)
			}
		}
	}
}

func TestBadInputCausesNoServerErrorOrLargeAllocation(t *testing.T) {
	document, err := openapi.GetSpec()
	require.NoError(t, err)

	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			parameters := slices.Concat(operation.Parameters, item.Parameters)
			if len(parameters) > 0 || operation.RequestBody != nil {
				t.Run(operation.OperationID, func(t *testing.T) {
					server := apptest.NewServer(t, apptest.WithVariable("LISTINGS_PER_DAY", "1000"), apptest.WithVariable("NEWS_POSTS_PER_DAY", "1000"))
					fixture := newBadInputFixture(server)
					bytesBefore := getAllocatedBytes()

					fixture.sendBadInput(t, method, path, parameters, operation.RequestBody)

					assert.Less(t, getAllocatedBytes()-bytesBefore, uint64(maxAllocatedBytesPerOperation))
				})
			}
		}
	}
}

func getAllocatedBytes() uint64 {
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	return memory.TotalAlloc
}
