package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/terms"
)

// The callers besides the five roles. The suspended account holds every role.
const (
	guestCaller     model.Role = "guest"
	suspendedCaller model.Role = "suspended"
)

var (
	merchantOnly       = []model.Role{model.RoleMerchant}
	riderOnly          = []model.Role{model.RoleRider}
	productManagerOnly = []model.Role{model.RoleProductManager}
	moderatorOnly      = []model.Role{model.RoleModerator}
	activeAccount      = []model.Role{model.RoleResident, model.RoleMerchant, model.RoleRider, model.RoleProductManager, model.RoleModerator}
	anyAccount         = slices.Concat(activeAccount, []model.Role{suspendedCaller})
	anyone             = slices.Concat(anyAccount, []model.Role{guestCaller})
)

// admittedCallers states who may reach each operation, independently of the OpenAPI document's own rules.
// Whether an admitted caller owns the resource is tested in each domain.
var admittedCallers = map[string][]model.Role{
	"getHealth":              anyone,
	"getReadiness":           anyone,
	"getConfig":              anyone,
	"getTerms":               anyone,
	"requestSignInCode":      anyone,
	"verifySignInCode":       anyone,
	"receivePaymentCallback": anyone,
	"listCourierPoints":      anyone,
	"listListings":           anyone,
	"getListing":             anyone,
	"getMedia":               anyone,
	"listEntryProducts":      anyone,
	"getProduct":             anyone,
	"listStores":             anyone,
	"getStore":               anyone,
	"listNewsPosts":          anyone,
	"getNewsPost":            anyone,
	"listComments":           anyone,

	"signOut":                    anyAccount,
	"getAccount":                 anyAccount,
	"acceptTerms":                anyAccount,
	"withdrawProfileChange":      anyAccount,
	"listBlockedUsers":           anyAccount,
	"blockUser":                  anyAccount,
	"unblockUser":                anyAccount,
	"signOutOtherDevices":        anyAccount,
	"exportAccountData":          anyAccount,
	"getDeletionPreview":         anyAccount,
	"requestAccountDeletion":     anyAccount,
	"listAddresses":              anyAccount,
	"withdrawAiConsent":          anyAccount,
	"getAiStatus":                anyAccount,
	"listAiMessages":             anyAccount,
	"clearAiMessages":            anyAccount,
	"deleteListing":              anyAccount,
	"closeListing":               anyAccount,
	"listMyListings":             anyAccount,
	"listFavorites":              anyAccount,
	"removeFavorite":             anyAccount,
	"deleteNewsPost":             anyAccount,
	"deleteComment":              anyAccount,
	"listMyNewsPosts":            anyAccount,
	"listNotifications":          anyAccount,
	"getUnreadNotificationCount": anyAccount,
	"markNotificationsRead":      anyAccount,
	"registerPushToken":          anyAccount,
	"listMyOrders":               anyAccount,
	"getOrder":                   anyAccount,
	"updateOrderStatus":          anyAccount,
	"createOrderPayment":         anyAccount,
	"escalateOrder":              anyAccount,
	"createAfterSale":            anyAccount,
	"escalateAfterSale":          anyAccount,

	"updateProfile":           activeAccount,
	"requestPhoneChangeCodes": activeAccount,
	"changePhone":             activeAccount,
	"createAddress":           activeAccount,
	"updateAddress":           activeAccount,
	"deleteAddress":           activeAccount,
	"grantAiConsent":          activeAccount,
	"sendAiChat":              activeAccount,
	"polishText":              activeAccount,
	"transcribeAudio":         activeAccount,
	"createListing":           activeAccount,
	"updateListing":           activeAccount,
	"renewListing":            activeAccount,
	"addFavorite":             activeAccount,
	"uploadMedia":             activeAccount,
	"createReport":            activeAccount,
	"createNewsPost":          activeAccount,
	"updateNewsPost":          activeAccount,
	"toggleNewsLike":          activeAccount,
	"createComment":           activeAccount,
	"updateComment":           activeAccount,
	"quoteOrder":              activeAccount,
	"createOrder":             activeAccount,
	"deleteOrderClaim":        activeAccount,
	"decideAfterSale":         activeAccount,

	"createStore":             merchantOnly,
	"updateStore":             merchantOnly,
	"setStoreOpen":            merchantOnly,
	"getMyStore":              merchantOnly,
	"createMenuItem":          merchantOnly,
	"updateMenuItem":          merchantOnly,
	"deleteMenuItem":          merchantOnly,
	"setMenuItemAvailability": merchantOnly,
	"listMerchantOrders":      merchantOnly,
	"getMerchantSummary":      merchantOnly,

	"claimOrder":      riderOnly,
	"listRiderOrders": riderOnly,
	"getRiderSummary": riderOnly,

	"createProduct":         productManagerOnly,
	"updateProduct":         productManagerOnly,
	"deleteProduct":         productManagerOnly,
	"closeProduct":          productManagerOnly,
	"reopenProduct":         productManagerOnly,
	"listMyProducts":        productManagerOnly,
	"listMyIndustryEntries": productManagerOnly,

	"getModerationQueue":       moderatorOnly,
	"getModerationCounts":      moderatorOnly,
	"createModerationDecision": moderatorOnly,
	"approveComments":          moderatorOnly,
	"listTakedowns":            moderatorOnly,
	"createTakedown":           moderatorOnly,
	"deleteTakedown":           moderatorOnly,
	"listReportGroups":         moderatorOnly,
	"resolveReports":           moderatorOnly,
	"searchUsers":              moderatorOnly,
	"getManagedUser":           moderatorOnly,
	"listUserContent":          moderatorOnly,
	"grantRole":                moderatorOnly,
	"revokeRole":               moderatorOnly,
	"suspendUser":              moderatorOnly,
	"liftSuspension":           moderatorOnly,
	"resetProfile":             moderatorOnly,
	"listRiskKeywords":         moderatorOnly,
	"createRiskKeyword":        moderatorOnly,
	"deleteRiskKeyword":        moderatorOnly,
	"listAuditEntries":         moderatorOnly,
	"listOrderCases":           moderatorOnly,
	"dismissOrderEscalation":   moderatorOnly,
	"retryRefund":              moderatorOnly,
	"settleRefund":             moderatorOnly,
	"createCourierPoint":       moderatorOnly,
	"updateCourierPoint":       moderatorOnly,
	"deleteCourierPoint":       moderatorOnly,
	"getCourierImportTemplate": moderatorOnly,
	"previewCourierImport":     moderatorOnly,
	"importCourierPoints":      moderatorOnly,
}

type documentedOperation struct{ method, path string }

func listDocumentedOperations(t *testing.T) map[string]documentedOperation {
	document, err := openapi.GetSpec()
	require.NoError(t, err)
	unknownID := uuid.NewString()
	pathValues := strings.NewReplacer("{id}", unknownID, "{userId}", unknownID, "{role}", "rider", "{targetType}", "listing")
	operations := map[string]documentedOperation{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[operation.OperationID] = documentedOperation{method, pathValues.Replace(path)}
		}
	}
	return operations
}

func createCaller(server *apptest.Server, caller model.Role) *apptest.Client {
	switch caller {
	case guestCaller:
		return server.NewGuest().WithHeader("X-Terms-Version", terms.CurrentVersion)
	case suspendedCaller:
		client := server.NewUser(activeAccount...)
		// The API refuses to suspend a moderator, so the column is set directly.
		server.DB.Model(&model.User{ID: client.ID}).Update("suspended_at", server.Clock.Now())
		return client
	default:
		return server.NewUser(caller)
	}
}

func isAccessRefusal(response *apptest.Response) bool {
	var refusal openapi.Error
	return json.Unmarshal(response.Body, &refusal) == nil &&
		slices.Contains([]string{"sign_in_required", "role_required", "account_suspended"}, refusal.Code)
}

func TestAccessTableListsExactlyTheDocumentedOperations(t *testing.T) {
	t.Parallel()

	assert.ElementsMatch(t, slices.Collect(maps.Keys(listDocumentedOperations(t))), slices.Collect(maps.Keys(admittedCallers)))
}

func TestEachOperationAdmitsOnlyItsListedCallers(t *testing.T) {
	t.Parallel()
	for _, caller := range anyone {
		t.Run(string(caller), func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t)
			for operationID, operation := range listDocumentedOperations(t) {
				// Each request gets a new account, because some operations end the session or delete the account.
				response := createCaller(server, caller).SendJSON(operation.method, operation.path, nil)

				isExpectedAdmitted := slices.Contains(admittedCallers[operationID], caller)
				assert.Equal(t, isExpectedAdmitted, !isAccessRefusal(response), "%s answered %d %s", operationID, response.Status, response.Body)
				assert.Less(t, response.Status, http.StatusInternalServerError, operationID)
			}
		})
	}
}
