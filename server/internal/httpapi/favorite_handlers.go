package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/openapi"
)

func (s *Server) ListFavorites(
	ctx context.Context, request openapi.ListFavoritesRequestObject,
) (openapi.ListFavoritesResponseObject, error) {
	page, err := s.Listings.ListFavorites(ctx, getViewer(ctx), request.Params.Cursor)
	items := lo.Map(page.Items, func(favorite listing.Favorite, _ int) openapi.Favorite {
		item := openapi.Favorite{ListingID: favorite.ListingID, SavedAt: favorite.SavedAt, ClosedTitle: favorite.ClosedTitle}
		if favorite.Listing != nil {
			item.Listing = new(convertListingSummary(*favorite.Listing))
		}
		return item
	})
	return openapi.ListFavorites200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) AddFavorite(ctx context.Context, request openapi.AddFavoriteRequestObject) (openapi.AddFavoriteResponseObject, error) {
	return openapi.AddFavorite204Response{}, s.Listings.AddFavorite(ctx, getViewer(ctx), request.ID)
}

func (s *Server) RemoveFavorite(
	ctx context.Context, request openapi.RemoveFavoriteRequestObject,
) (openapi.RemoveFavoriteResponseObject, error) {
	return openapi.RemoveFavorite204Response{}, s.Listings.RemoveFavorite(ctx, getViewer(ctx), request.ID)
}
