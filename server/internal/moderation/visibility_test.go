package moderation_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/terms"
)

// marker is in the text of the content under test, and in nothing else.
const marker = "鹦鹉螺"

// publication is public content that contains marker, with the row whose state decides its visibility.
type publication struct {
	// targetType and targetID are the content itself or, for content hidden through its parent, that parent.
	targetType model.TargetType
	targetID   uuid.UUID
	// otherIDs also go into every route that takes an ID.
	otherIDs []uuid.UUID
	// editBody makes a valid edit of the target.
	editBody JSON
}

var collectionPaths = map[model.TargetType]string{
	model.TargetListing: "/listings/", model.TargetProduct: "/products/", model.TargetNews: "/news/", model.TargetComment: "/comments/",
}

func (p publication) getPath() string { return collectionPaths[p.targetType] + p.targetID.String() }

func (f fixture) publishProduct(entryID uuid.UUID, imageURL string) (uuid.UUID, JSON) {
	body := apptest.BuildProductBody(entryID, JSON{"name": marker + "连衣裙", "imageUrls": []string{imageURL}})
	id := f.author.CreateProduct(entryID, body).ID
	f.ApproveContent(model.TargetProduct, id)
	return id, body
}

func (f fixture) publishComment(author *apptest.Client, postID uuid.UUID) uuid.UUID {
	id := author.CreateComment(postID, marker).ID
	f.ApproveContent(model.TargetComment, id)
	return id
}

var contentKinds = []struct {
	name    string
	publish func(f fixture, imageURL string) publication
	// states lists the hiding states that apply in addition to commonStates.
	states []string
}{
	{"listing", func(f fixture, imageURL string) publication {
		body := apptest.BuildListingBody(JSON{"title": marker + "电动车", "imageUrls": []string{imageURL}})
		return publication{model.TargetListing, f.publishListing(body), nil, body}
	}, []string{"pending", "rejected", "closed"}},
	{"product", func(f fixture, imageURL string) publication {
		entryID := f.publishListing(JSON{"category": "kidswear"})
		id, body := f.publishProduct(entryID, imageURL)
		return publication{model.TargetProduct, id, []uuid.UUID{entryID}, body}
	}, []string{"pending", "rejected", "closed"}},
	{"product of an entry", func(f fixture, imageURL string) publication {
		body := apptest.BuildListingBody(JSON{"category": "kidswear"})
		entryID := f.publishListing(body)
		id, _ := f.publishProduct(entryID, imageURL)
		return publication{model.TargetListing, entryID, []uuid.UUID{id}, body}
	}, []string{"pending", "rejected", "closed"}},
	{"post", func(f fixture, imageURL string) publication {
		return publication{model.TargetNews, f.publishPost(marker, imageURL), nil, JSON{"text": marker, "imageUrls": []string{imageURL}}}
	}, []string{"pending", "rejected"}},
	{"comment", func(f fixture, _ string) publication {
		postID := f.NewUser().CreateNewsPost("夜市开张了").ID
		f.ApproveContent(model.TargetNews, postID)
		return publication{model.TargetComment, f.publishComment(f.author, postID), []uuid.UUID{postID}, JSON{"text": marker}}
	}, []string{"pending", "rejected"}},
	{"comment under a post", func(f fixture, _ string) publication {
		postID := f.publishPost("夜市开张了")
		return publication{model.TargetNews, postID, []uuid.UUID{f.publishComment(f.NewUser(), postID)}, JSON{"text": "夜市关了"}}
	}, []string{"pending", "rejected"}},
	{"store", func(f fixture, imageURL string) publication {
		id := f.author.CreateStore(JSON{"name": marker + "面馆", "imageUrl": imageURL}).ID
		return publication{model.TargetStore, id, []uuid.UUID{f.author.CreateMenuItem(id, JSON{"name": marker + "面"}).ID}, nil}
	}, nil},
}

var commonStates = []string{"taken down", "blocked", "suspended", "awaiting deletion"}

func (f fixture) hideContent(content publication, state string, resident *apptest.Client) {
	switch state {
	case "pending":
		f.author.Put(content.getPath(), lo.Assign(content.editBody, JSON{"contentVersion": 1})).RequireSuccess()
	case "rejected":
		f.hideContent(content, "pending", resident)
		f.RejectContent(content.targetType, content.targetID, "分类不对")
	case "closed":
		f.author.Post(content.getPath()+"/close", nil).RequireSuccess()
	case "taken down":
		f.TakeDownTarget(content.targetType, content.targetID)
	case "blocked":
		resident.Put("/me/blocks/"+f.author.ID.String(), nil).RequireSuccess()
	case "suspended":
		f.SuspendUser(f.author.ID)
	case "awaiting deletion":
		f.author.Post("/me/deletion-request", nil).RequireSuccess()
	default:
		f.t.Fatalf("unknown hiding state %q", state)
	}
}

// listReadPaths expands every GET operation of the OpenAPI document with each of ids and with searches for marker.
func listReadPaths(t *testing.T, ids []uuid.UUID, ownerID uuid.UUID) []string {
	document, err := openapi.GetSpec()
	require.NoError(t, err)
	var paths []string
	for path, item := range document.Paths.Map() {
		if item.Get == nil {
			continue
		}
		for _, id := range ids {
			paths = append(paths, strings.ReplaceAll(path, "{id}", id.String()))
		}
		for name, value := range map[string]string{"q": marker, "ownerId": ownerID.String(), "category": "sell"} {
			if item.Get.Parameters.GetByInAndName("query", name) != nil {
				paths = append(paths, path+"?"+name+"="+url.QueryEscape(value))
			}
		}
	}
	return lo.Uniq(paths)
}

// findExposingPaths returns the paths whose response shows marker, finds anything for it, or serves or names the image.
func findExposingPaths(client *apptest.Client, paths []string, imageURL string) []string {
	return lo.Filter(paths, func(path string, _ int) bool {
		response := client.Get(path)
		switch {
		case response.Status != http.StatusOK:
			return false
		case strings.Contains(path, "?q="):
			return len(apptest.Decode[struct{ Items []any }](response).Items) > 0
		}
		body := string(response.Body)
		return strings.HasPrefix(path, imageURL) || strings.Contains(body, marker) || strings.Contains(body, imageURL)
	})
}

func TestHiddenContentIsAbsentFromEveryReadRoute(t *testing.T) {
	t.Parallel()
	for _, kind := range contentKinds {
		for _, state := range slices.Concat(kind.states, commonStates) {
			t.Run(kind.name+"/"+state, func(t *testing.T) {
				f := newFixture(t)
				resident, imageURL := f.NewUser(), f.author.UploadImage()
				content := kind.publish(f, imageURL)
				paths := listReadPaths(t, append(content.otherIDs, content.targetID), f.author.ID)
				clients := []*apptest.Client{resident}
				// A block hides content from the blocker alone, and its images stay public.
				if state != "blocked" {
					clients = append(clients, f.NewGuest().WithHeader("X-Terms-Version", terms.CurrentVersion))
					paths = append(paths, imageURL, imageURL+"?size=thumbnail")
				}
				// A favorite keeps the title of a closed listing, to tell the resident which one is gone.
				if content.targetType == model.TargetListing && state != "closed" {
					resident.Put("/me/favorites/"+content.targetID.String(), nil).RequireSuccess()
				}
				for _, client := range clients {
					require.NotEmpty(t, findExposingPaths(client, paths, imageURL), "the content must be found while it is public")
				}

				f.hideContent(content, state, resident)

				for _, client := range clients {
					assert.Empty(t, findExposingPaths(client, paths, imageURL))
				}
			})
		}
	}
}

func TestUnapprovedProfileIsAbsentFromEveryReadRoute(t *testing.T) {
	f := newFixture(t)
	ids := []uuid.UUID{f.publishListing(nil), f.publishPost("夜市开张了"), f.author.CreateStore(nil).ID}
	avatarURL := f.author.UploadImage()
	paths := append(listReadPaths(t, ids, f.author.ID), avatarURL)

	f.author.Put("/me/profile", JSON{"nickname": marker, "avatarUrl": avatarURL}).RequireSuccess()

	assert.Empty(t, findExposingPaths(f.NewUser(), paths, avatarURL))
}

func TestAccountPhoneIsAbsentFromEveryReadRoute(t *testing.T) {
	f := newFixture(t)
	entryID, postID := f.publishListing(JSON{"category": "kidswear"}), f.publishPost("夜市开张了")
	productID, _ := f.publishProduct(entryID, f.author.UploadImage())
	ids := []uuid.UUID{entryID, productID, postID, f.publishComment(f.author, postID), f.author.CreateStore(nil).ID, f.author.ID}
	resident := f.NewUser()

	for _, path := range listReadPaths(t, ids, f.author.ID) {
		assert.NotContains(t, string(resident.Get(path).Body), f.author.Phone, path)
	}
}
