package seed

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"runtime"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
)

// The owners of the sample listings. The first two are the test logins.
const (
	residentOwner       = "阿强"
	productManagerOwner = "林姐童装"
	factoryOwner        = "建国制衣"
	stallOwner          = "小虎队童装"
	landlordOwner       = "房东沈阿姨"
	workshopOwner       = "老吴绣花"
	repairmanOwner      = "陈师傅"
	workerOwner         = "小芳"
	neighborOwner       = "小周"
)

var allListings = slices.Concat(residentListings, industryListings, unpublishedListings)

// poster is the account and the contact phone behind a sample listing.
type poster struct {
	viewer model.Viewer
	phone  string
}

func (s *seeder) seedListings(ctx context.Context) error {
	posters, err := s.createPosters(ctx)
	if err != nil {
		return err
	}
	var creations errgroup.Group
	creations.SetLimit(runtime.NumCPU())
	for index, sample := range allListings {
		creations.Go(func() error {
			if err := s.createListing(ctx, posters[sample.owner], sample, index); err != nil {
				return fmt.Errorf("seed listing %q: %w", sample.title, err)
			}
			return nil
		})
	}
	if err := creations.Wait(); err != nil {
		return err
	}
	return s.saveResidentFavorites(ctx)
}

func (s *seeder) createPosters(ctx context.Context) (map[string]poster, error) {
	posters := map[string]poster{
		residentOwner:       {s.resident, "13800000001"},
		productManagerOwner: {s.productManager, "13800000002"},
	}
	accounts := []struct {
		nickname string
		avatar   string
		role     model.Role
	}{
		{factoryOwner, "man-factory-worker", model.RoleResident},
		{stallOwner, "woman-curly-hair", model.RoleProductManager},
		{landlordOwner, "old-woman", model.RoleResident},
		{workshopOwner, "man-beard", model.RoleResident},
		{repairmanOwner, "old-man", model.RoleResident},
		{workerOwner, "woman-red-hair", model.RoleResident},
		{neighborOwner, "man-curly-hair", model.RoleResident},
	}
	for index, account := range accounts {
		viewer, err := s.createUser(ctx, account.nickname, account.role)
		if err != nil {
			return nil, err
		}
		if err := s.setAvatar(ctx, viewer.ID, account.avatar); err != nil {
			return nil, err
		}
		posters[account.nickname] = poster{viewer, fmt.Sprintf("1370000%04d", index+1)}
	}
	return posters, nil
}

func (s *seeder) createListing(ctx context.Context, owner poster, sample sampleListing, index int) error {
	imageURLs, err := s.uploadPictures(ctx, owner.viewer.ID, strings.Fields(sample.pictures)...)
	if err != nil {
		return err
	}
	submitted := listing.Input{
		Category: sample.category, Title: sample.title, Description: sample.description, ContactPhone: owner.phone,
		PriceFen: convertToFen(sample.price), PriceMaxFen: convertToFen(sample.maxPrice), PriceUnit: lo.EmptyableToPtr(sample.unit),
		PropertyDeal: lo.EmptyableToPtr(sample.deal), ImageURLs: imageURLs, AreaName: lo.EmptyableToPtr(sample.area),
	}
	if sample.area != "" {
		// The pins lie on a spiral within about 2 km of the town centre.
		angle, radius := float64(index), 0.004+0.0003*float64(index)
		submitted.Lat, submitted.Lng = new(s.Town.Lat+radius*math.Sin(angle)), new(s.Town.Lng+radius*math.Cos(angle))
	}
	created, err := s.Services.Listings.CreateListing(ctx, owner.viewer, submitted)
	if err != nil {
		return err
	}

	postedAt := s.Clock.Now().Add(-sample.age)
	status := cmp.Or(sample.status, model.StatusApproved)
	columns := buildReviewedColumns(status, sample.rejectReason, postedAt)
	if status == model.StatusApproved {
		columns["expires_at"] = listing.GetExpiryTime(sample.category, postedAt)
	}
	return s.DB.WithContext(ctx).Model(&created.Listing).Updates(columns).Error
}

// saveResidentFavorites gives the resident login favorites that are public and one that has closed.
func (s *seeder) saveResidentFavorites(ctx context.Context) error {
	titles := []string{"两室一厅精装修 拎包入住", "招熟练平车工 5 名，包吃住", "库存童裤 600条"}
	return s.DB.WithContext(ctx).Exec(
		"INSERT INTO favorites (user_id, listing_id, created_at) SELECT ?, id, published_at FROM listings WHERE title IN ?",
		s.resident.ID, titles).Error
}

// buildReviewedColumns returns the columns of content that was submitted at postedAt and reached status at once.
func buildReviewedColumns(status model.Status, rejectReason string, postedAt time.Time) map[string]any {
	columns := map[string]any{
		"status": status, "reject_reason": lo.EmptyableToPtr(rejectReason),
		"created_at": postedAt, "submitted_at": postedAt, "updated_at": postedAt,
	}
	if status == model.StatusApproved || status == model.StatusClosed {
		columns["published_at"] = postedAt
	}
	return columns
}

// convertToFen returns nil for zero, which marks a sample without a price.
func convertToFen(yuan float64) *int64 {
	return lo.EmptyableToPtr(int64(math.Round(yuan * 100)))
}
