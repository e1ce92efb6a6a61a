package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) CreateMenuItem(
	ctx context.Context, request openapi.CreateMenuItemRequestObject,
) (openapi.CreateMenuItemResponseObject, error) {
	item, err := s.Stores.CreateItem(ctx, getViewer(ctx), request.ID, convertMenuItemInput(request.Body))
	return openapi.CreateMenuItem201JSONResponse(convertMenuItem(item)), err
}

func (s *Server) UpdateMenuItem(
	ctx context.Context, request openapi.UpdateMenuItemRequestObject,
) (openapi.UpdateMenuItemResponseObject, error) {
	item, err := s.Stores.UpdateItem(ctx, getViewer(ctx), request.ID, convertMenuItemInput(request.Body))
	return openapi.UpdateMenuItem200JSONResponse(convertMenuItem(item)), err
}

func (s *Server) SetMenuItemAvailability(
	ctx context.Context, request openapi.SetMenuItemAvailabilityRequestObject,
) (openapi.SetMenuItemAvailabilityResponseObject, error) {
	item, err := s.Stores.SetItemAvailability(ctx, getViewer(ctx), request.ID, request.Body.Available)
	return openapi.SetMenuItemAvailability200JSONResponse(convertMenuItem(item)), err
}

func (s *Server) DeleteMenuItem(
	ctx context.Context, request openapi.DeleteMenuItemRequestObject,
) (openapi.DeleteMenuItemResponseObject, error) {
	if err := s.Stores.DeleteItem(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteMenuItem204Response{}, nil
}

func convertMenuItemInput(body *openapi.MenuItemInput) foodstore.ItemInput {
	return foodstore.ItemInput{
		Name:        body.Name,
		Description: body.Description,
		PriceFen:    body.PriceFen,
		ImageURL:    body.ImageURL,
		Available:   body.Available,
		IsSetMeal:   lo.FromPtr(body.IsSetMeal),
	}
}

func convertMenuItem(item model.MenuItem) openapi.MenuItem {
	return openapi.MenuItem{
		ID:          item.ID,
		StoreID:     item.StoreID,
		Name:        item.Name,
		Description: item.Description,
		PriceFen:    item.PriceFen,
		IsSetMeal:   item.IsSetMeal,
		ImageURL:    item.ImageURL,
		Available:   item.Available,
	}
}
