package account_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

const day = 24 * time.Hour

func (f *fixture) requestDeletion() {
	f.subject.Post("/me/deletion-request", nil).RequireSuccess()
}

func (f *fixture) runJobsAfter(duration time.Duration) {
	f.Clock.Advance(duration)
	f.RunJobs()
}

func (f *fixture) hasSubjectRow() bool {
	return f.DB.Find(&model.User{}, "id = ?", f.subject.ID).RowsAffected > 0
}

// findTablesContaining returns the tables in which any row's text contains any of values.
func (f *fixture) findTablesContaining(values ...string) []string {
	var tables, matches []string
	require.NoError(f.t, f.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	for _, table := range tables {
		var rowCount int64
		require.NoError(f.t, f.DB.Table(table).Where(table+"::text ~ ?", strings.Join(values, "|")).Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestDeletionRequestEndsEverySession(t *testing.T) {
	f := newFixture(t)
	otherDevice, _ := signIn(f.Server, testPhone)

	f.requestDeletion()

	f.subject.Get("/me").RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeletionRequestHidesContentAtOnce(t *testing.T) {
	f := newFixture(t)
	created := f.createUserData()

	f.requestDeletion()

	for _, path := range created.publicPaths {
		f.neighbour.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestDeletionPreviewPredictsEffectOnOrders(t *testing.T) {
	f := newFixture(t)
	pendingID, acceptedID := f.placeOrder(nil).ID, f.placeOrder(nil).ID
	f.setOrderStatuses(acceptedID, "accepted")

	openOrders := apptest.Decode[openapi.DeletionPreview](f.subject.Get("/me/deletion-preview")).OpenOrders
	f.requestDeletion()

	require.Len(t, openOrders, 2)
	assert.Equal(t, openapi.DeletionOrderEffectCancel, openOrders[0].Effect)
	assert.Equal(t, openapi.OrderStatusCancelled, f.getOrder(pendingID).Status)
	assert.Equal(t, openapi.DeletionOrderEffectProceed, openOrders[1].Effect)
	assert.Equal(t, openapi.OrderStatusAccepted, f.getOrder(acceptedID).Status)
}

func TestDeletionPreviewListsOrdersOfStore(t *testing.T) {
	f := newFixture(t)
	f.setOrderStatuses(f.placeOrder(nil).ID, "accepted")

	openOrders := apptest.Decode[openapi.DeletionPreview](f.neighbour.Get("/me/deletion-preview")).OpenOrders

	require.Len(t, openOrders, 1)
	assert.Equal(t, openapi.DeletionOrderPartyMerchant, openOrders[0].Party)
	assert.Equal(t, openapi.DeletionOrderEffectCancel, openOrders[0].Effect)
}

func TestSignInOnDayFourteenRestoresEverything(t *testing.T) {
	f := newFixture(t)
	created := f.createUserData()
	f.requestDeletion()
	f.runJobsAfter(14 * day)

	client, result := signIn(f.Server, testPhone)
	f.runJobsAfter(2 * day)

	assert.True(t, result.Restored)
	assert.Equal(t, f.subject.ID, getAccount(client).ID)
	for _, path := range created.publicPaths {
		f.neighbour.Get(path).RequireSuccess()
	}
}

func TestPurgeLeavesNoPersonalDataInAnyTableOrObject(t *testing.T) {
	f := newFixture(t)
	f.createUserData()
	personalData := []string{marker, testPhone, contactPhone, f.subject.ID.String(), model.MediaURLPrefix}
	require.Greater(t, len(f.findTablesContaining(personalData...)), 15)
	require.NotEmpty(t, f.ListObjectKeys())
	f.requestDeletion()

	f.runJobsAfter(15 * day)

	assert.Empty(t, f.findTablesContaining(personalData...))
	assert.Empty(t, f.ListObjectKeys())
}

func TestPurgeOfMerchantRemovesTheirReasonsFromOrders(t *testing.T) {
	f := newFixture(t)
	const reason = "有问题请打" + contactPhone
	cancelledPath, completedID := "/orders/"+f.placeOrder(nil).ID.String(), f.placeOrder(nil).ID
	f.neighbour.Patch(cancelledPath+"/status", apptest.JSON{"status": "cancelled", "reason": reason}).RequireSuccess()
	f.setOrderStatuses(completedID, "accepted", "ready", "completed")
	afterSalePath := "/orders/" + completedID.String() + "/after-sale"
	f.subject.Post(afterSalePath, apptest.JSON{"reason": "汤洒了"}).RequireSuccess()
	f.neighbour.Post(afterSalePath+"/decision", apptest.JSON{"decision": "deny", "reason": reason}).RequireSuccess()
	f.neighbour.Post("/me/deletion-request", nil).RequireSuccess()

	f.runJobsAfter(15 * day)

	assert.Empty(t, f.findTablesContaining(contactPhone, f.neighbour.Phone, f.neighbour.ID.String()))
}

func TestPurgeKeepsOtherUsersCountsAndOrders(t *testing.T) {
	f := newFixture(t)
	created := f.createUserData()
	totalFen := f.getOrder(created.orderID).TotalFen
	f.requestDeletion()

	f.runJobsAfter(15 * day)

	post := apptest.Decode[openapi.NewsPost](f.neighbour.Get("/news/" + created.neighbourPostID.String()))
	assert.Equal(t, 1, post.LikeCount)
	assert.Zero(t, post.CommentCount)
	assert.Equal(t, totalFen, f.getOrder(created.orderID).TotalFen)
}

func TestPurgeWaitsForOutstandingRefund(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePaidOrder().ID
	f.Payments.SetFailure(errors.New("gateway unavailable"))
	f.requestDeletion()

	f.Clock.Advance(15 * day)
	_ = f.Jobs.RunDueJobs(t.Context()) // The refund job fails on purpose.
	require.True(t, f.hasSubjectRow())

	f.Payments.SetFailure(nil)
	f.runJobsAfter(day)
	f.runJobsAfter(day)
	assert.False(t, f.hasSubjectRow())
	assert.Equal(t, openapi.PayStateRefunded, f.getOrder(orderID).PayState)
}

func TestSignInAfterPurgeCreatesNewAccount(t *testing.T) {
	f := newFixture(t)
	f.requestDeletion()
	f.runJobsAfter(15 * day)

	_, result := signIn(f.Server, testPhone)

	assert.False(t, result.Restored)
	assert.NotEqual(t, f.subject.ID, result.User.ID)
}

func TestSuspensionOutlivesPurgeWithoutPhoneNumber(t *testing.T) {
	f := newFixture(t)
	f.SuspendUser(f.subject.ID)
	f.requestDeletion()
	f.runJobsAfter(15 * day)
	require.Empty(t, f.findTablesContaining(testPhone))

	_, result := signIn(f.Server, testPhone)

	assert.NotNil(t, result.User.SuspendedAt)
}

func TestLastModeratorCannotRequestDeletion(t *testing.T) {
	server := apptest.NewServer(t)
	moderators := []*apptest.Client{server.NewUser(model.RoleModerator), server.NewUser(model.RoleModerator)}

	responses := apptest.SendConcurrently(2, func(index int) *apptest.Response { return moderators[index].Post("/me/deletion-request", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
}
