package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) ListStores(ctx context.Context, request openapi.ListStoresRequestObject) (openapi.ListStoresResponseObject, error) {
	page, err := s.Stores.ListStores(ctx, getViewer(ctx), foodstore.ListQuery{
		Text:   lo.FromPtr(request.Params.Q),
		Filter: foodstore.Filter(lo.FromPtr(request.Params.Filter)),
		Cursor: request.Params.Cursor,
	})
	return openapi.ListStores200JSONResponse{Items: lo.Map(page.Items, convertStoreSummary), NextCursor: page.NextCursor}, err
}

func (s *Server) GetStore(ctx context.Context, request openapi.GetStoreRequestObject) (openapi.GetStoreResponseObject, error) {
	detail, err := s.Stores.GetStore(ctx, getViewer(ctx), request.ID)
	return openapi.GetStore200JSONResponse(convertStoreDetail(detail)), err
}

func (s *Server) GetMyStore(ctx context.Context, _ openapi.GetMyStoreRequestObject) (openapi.GetMyStoreResponseObject, error) {
	detail, exists, err := s.Stores.FindOwnStore(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	if !exists {
		return openapi.GetMyStore200JSONResponse{}, nil
	}
	return openapi.GetMyStore200JSONResponse{Store: new(convertStoreDetail(detail))}, nil
}

func (s *Server) CreateStore(ctx context.Context, request openapi.CreateStoreRequestObject) (openapi.CreateStoreResponseObject, error) {
	detail, err := s.Stores.CreateStore(ctx, getViewer(ctx), convertStoreInput(request.Body))
	return openapi.CreateStore201JSONResponse(convertStoreDetail(detail)), err
}

func (s *Server) UpdateStore(ctx context.Context, request openapi.UpdateStoreRequestObject) (openapi.UpdateStoreResponseObject, error) {
	detail, err := s.Stores.UpdateStore(ctx, getViewer(ctx), request.ID, convertStoreInput(request.Body))
	return openapi.UpdateStore200JSONResponse(convertStoreDetail(detail)), err
}

func (s *Server) SetStoreOpen(ctx context.Context, request openapi.SetStoreOpenRequestObject) (openapi.SetStoreOpenResponseObject, error) {
	detail, err := s.Stores.SetOpen(ctx, getViewer(ctx), request.ID, request.Body.Open)
	return openapi.SetStoreOpen200JSONResponse(convertStoreDetail(detail)), err
}

func convertStoreInput(body *openapi.StoreInput) foodstore.StoreInput {
	return foodstore.StoreInput{
		Name:                 body.Name,
		ImageURL:             body.ImageURL,
		LicenseImageURL:      body.LicenseImageURL,
		HoursText:            body.HoursText,
		Phone:                body.Phone,
		AddressText:          body.AddressText,
		Open:                 body.Open,
		SupportsDelivery:     body.SupportsDelivery,
		SupportsPickup:       body.SupportsPickup,
		DeliveryFeeFen:       body.DeliveryFeeFen,
		PackagingFeeFen:      body.PackagingFeeFen,
		MinOrderFen:          body.MinOrderFen,
		DeliveryRadiusMeters: body.DeliveryRadiusMeters,
		Lat:                  body.Lat,
		Lng:                  body.Lng,
	}
}

func convertStoreSummary(summary foodstore.Summary, _ int) openapi.Store {
	store := openapi.Store{
		ID:               summary.ID,
		OwnerID:          summary.OwnerID,
		Name:             summary.Name,
		ImageURL:         summary.ImageURL,
		HoursText:        summary.HoursText,
		Open:             summary.Open,
		SupportsDelivery: summary.SupportsDelivery,
		SupportsPickup:   summary.SupportsPickup,
		DeliveryFeeFen:   summary.DeliveryFeeFen,
		PackagingFeeFen:  summary.PackagingFeeFen,
		MinOrderFen:      summary.MinOrderFen,
		Lat:              summary.Lat,
		Lng:              summary.Lng,
	}
	if len(summary.MatchedItemNames) > 0 {
		store.MatchedItemNames = new([]string(summary.MatchedItemNames))
	}
	return store
}

func convertStoreDetail(detail foodstore.Detail) openapi.StoreDetail {
	return openapi.StoreDetail{
		ID:                   detail.ID,
		OwnerID:              detail.OwnerID,
		Name:                 detail.Name,
		ImageURL:             detail.ImageURL,
		HoursText:            detail.HoursText,
		Open:                 detail.Open,
		SupportsDelivery:     detail.SupportsDelivery,
		SupportsPickup:       detail.SupportsPickup,
		DeliveryFeeFen:       detail.DeliveryFeeFen,
		PackagingFeeFen:      detail.PackagingFeeFen,
		MinOrderFen:          detail.MinOrderFen,
		Lat:                  detail.Lat,
		Lng:                  detail.Lng,
		Phone:                detail.Phone,
		AddressText:          detail.AddressText,
		LicenseImageURL:      detail.LicenseImageURL,
		DeliveryRadiusMeters: detail.DeliveryRadiusMeters,
		TakenDownAt:          detail.TakenDownAt,
		Owner:                openapi.PublicUser{ID: detail.OwnerID, Nickname: detail.OwnerNickname, AvatarURL: detail.OwnerAvatarURL},
		Items:                lo.Map(detail.Items, func(item model.MenuItem, _ int) openapi.MenuItem { return convertMenuItem(item) }),
	}
}
