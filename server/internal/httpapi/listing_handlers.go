package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) ListListings(ctx context.Context, request openapi.ListListingsRequestObject) (openapi.ListListingsResponseObject, error) {
	params := request.Params
	page, err := s.Listings.ListListings(ctx, getViewer(ctx), listing.Filter{
		Query:        lo.FromPtr(params.Q),
		Category:     (*model.Category)(params.Category),
		OwnerID:      params.OwnerID,
		AreaName:     params.AreaName,
		PriceUnit:    (*model.PriceUnit)(params.PriceUnit),
		MinPriceFen:  params.MinPriceFen,
		MaxPriceFen:  params.MaxPriceFen,
		MaxAgeDays:   params.MaxAgeDays,
		PropertyDeal: (*model.PropertyDeal)(params.PropertyDeal),
	}, params.Cursor)
	items := lo.Map(page.Items, func(item listing.Summary, _ int) openapi.ListingSummary { return convertListingSummary(item) })
	return openapi.ListListings200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) ListMyListings(
	ctx context.Context, request openapi.ListMyListingsRequestObject,
) (openapi.ListMyListingsResponseObject, error) {
	page, counts, err := s.Listings.ListOwnListings(ctx, getViewer(ctx), (*model.Status)(request.Params.Status), request.Params.Cursor)
	items := lo.Map(page.Items, func(item listing.Detail, _ int) openapi.Listing { return convertListing(item) })
	return openapi.ListMyListings200JSONResponse{Items: items, NextCursor: page.NextCursor, Counts: convertStatusCounts(counts)}, err
}

func (s *Server) GetListing(ctx context.Context, request openapi.GetListingRequestObject) (openapi.GetListingResponseObject, error) {
	detail, err := s.Listings.GetListing(ctx, getViewer(ctx), getClientIP(ctx), request.ID)
	return openapi.GetListing200JSONResponse(convertListing(detail)), err
}

func (s *Server) CreateListing(
	ctx context.Context, request openapi.CreateListingRequestObject,
) (openapi.CreateListingResponseObject, error) {
	detail, err := s.Listings.CreateListing(ctx, getViewer(ctx), convertListingInput(*request.Body))
	return openapi.CreateListing201JSONResponse(convertListing(detail)), err
}

func (s *Server) UpdateListing(
	ctx context.Context, request openapi.UpdateListingRequestObject,
) (openapi.UpdateListingResponseObject, error) {
	body := request.Body
	detail, err := s.Listings.UpdateListing(ctx, getViewer(ctx), request.ID, body.ContentVersion, convertListingInput(openapi.ListingInput{
		Category: body.Category, Title: body.Title, Description: body.Description, ContactPhone: body.ContactPhone,
		PriceFen: body.PriceFen, PriceMaxFen: body.PriceMaxFen, PriceUnit: body.PriceUnit, PropertyDeal: body.PropertyDeal,
		ImageUrls: body.ImageUrls, Lat: body.Lat, Lng: body.Lng, AreaName: body.AreaName,
	}))
	return openapi.UpdateListing200JSONResponse(convertListing(detail)), err
}

func (s *Server) DeleteListing(
	ctx context.Context, request openapi.DeleteListingRequestObject,
) (openapi.DeleteListingResponseObject, error) {
	return openapi.DeleteListing204Response{}, s.Listings.DeleteListing(ctx, getViewer(ctx), request.ID)
}

func (s *Server) CloseListing(ctx context.Context, request openapi.CloseListingRequestObject) (openapi.CloseListingResponseObject, error) {
	detail, err := s.Listings.CloseListing(ctx, getViewer(ctx), request.ID)
	return openapi.CloseListing200JSONResponse(convertListing(detail)), err
}

func (s *Server) RenewListing(ctx context.Context, request openapi.RenewListingRequestObject) (openapi.RenewListingResponseObject, error) {
	detail, err := s.Listings.RenewListing(ctx, getViewer(ctx), request.ID)
	return openapi.RenewListing200JSONResponse(convertListing(detail)), err
}

func convertListingInput(body openapi.ListingInput) listing.Input {
	return listing.Input{
		Category:     model.Category(body.Category),
		Title:        body.Title,
		Description:  body.Description,
		ContactPhone: body.ContactPhone,
		PriceFen:     body.PriceFen,
		PriceMaxFen:  body.PriceMaxFen,
		PriceUnit:    (*model.PriceUnit)(body.PriceUnit),
		PropertyDeal: (*model.PropertyDeal)(body.PropertyDeal),
		ImageURLs:    lo.FromPtr(body.ImageUrls),
		Lat:          body.Lat,
		Lng:          body.Lng,
		AreaName:     body.AreaName,
	}
}

func convertListing(detail listing.Detail) openapi.Listing {
	return openapi.Listing{
		ID:             detail.ID,
		OwnerID:        detail.OwnerID,
		Owner:          openapi.PublicUser{ID: detail.OwnerID, Nickname: detail.OwnerNickname, AvatarURL: detail.OwnerAvatarURL},
		Category:       openapi.ListingCategory(detail.Category),
		Title:          detail.Title,
		Description:    detail.Description,
		ContactPhone:   detail.ContactPhone,
		IsPhoneMasked:  detail.IsPhoneMasked,
		PriceFen:       detail.PriceFen,
		PriceMaxFen:    detail.PriceMaxFen,
		PriceUnit:      (*openapi.PriceUnit)(detail.PriceUnit),
		PropertyDeal:   (*openapi.PropertyDeal)(detail.PropertyDeal),
		ImageUrls:      detail.ImageURLs,
		Lat:            detail.Lat,
		Lng:            detail.Lng,
		AreaName:       detail.AreaName,
		Status:         openapi.ContentStatus(detail.Status),
		RejectReason:   detail.RejectReason,
		ContentVersion: detail.ContentVersion,
		IsFavorite:     detail.IsFavorite,
		ProductCount:   detail.ProductCount,
		SubmittedAt:    detail.SubmittedAt,
		PublishedAt:    detail.PublishedAt,
		ExpiresAt:      detail.ExpiresAt,
		TakenDownAt:    detail.TakenDownAt,
		CreatedAt:      detail.CreatedAt,
		UpdatedAt:      detail.UpdatedAt,
	}
}

func convertListingSummary(summary listing.Summary) openapi.ListingSummary {
	return openapi.ListingSummary{
		ID:           summary.ID,
		OwnerID:      summary.OwnerID,
		Category:     openapi.ListingCategory(summary.Category),
		Title:        summary.Title,
		Excerpt:      summary.Excerpt,
		CoverURL:     summary.CoverURL,
		PriceFen:     summary.PriceFen,
		PriceMaxFen:  summary.PriceMaxFen,
		PriceUnit:    (*openapi.PriceUnit)(summary.PriceUnit),
		PropertyDeal: (*openapi.PropertyDeal)(summary.PropertyDeal),
		AreaName:     summary.AreaName,
		PublishedAt:  summary.PublishedAt,
	}
}

func convertStatusCounts(counts model.StatusCounts) openapi.StatusCounts {
	return openapi.StatusCounts{
		Pending:  counts[model.StatusPending],
		Approved: counts[model.StatusApproved],
		Rejected: counts[model.StatusRejected],
		Closed:   counts[model.StatusClosed],
	}
}
