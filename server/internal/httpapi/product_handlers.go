package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/product"
)

func (s *Server) ListEntryProducts(
	ctx context.Context, request openapi.ListEntryProductsRequestObject,
) (openapi.ListEntryProductsResponseObject, error) {
	page, err := s.Products.ListEntryProducts(ctx, getViewer(ctx), request.ID, request.Params.Cursor)
	items := lo.Map(page.Items, func(item product.Summary, _ int) openapi.ProductSummary {
		return openapi.ProductSummary{
			ID: item.ID, Name: item.Name, CoverURL: item.CoverURL, PriceMinFen: item.PriceMinFen, PriceMaxFen: item.PriceMaxFen,
		}
	})
	return openapi.ListEntryProducts200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) ListMyProducts(
	ctx context.Context, request openapi.ListMyProductsRequestObject,
) (openapi.ListMyProductsResponseObject, error) {
	page, counts, err := s.Products.ListOwnProducts(ctx, getViewer(ctx), (*model.Status)(request.Params.Status), request.Params.Cursor)
	items := lo.Map(page.Items, func(item product.Detail, _ int) openapi.Product { return convertProduct(item) })
	return openapi.ListMyProducts200JSONResponse{Items: items, NextCursor: page.NextCursor, Counts: convertStatusCounts(counts)}, err
}

func (s *Server) ListMyIndustryEntries(
	ctx context.Context, request openapi.ListMyIndustryEntriesRequestObject,
) (openapi.ListMyIndustryEntriesResponseObject, error) {
	page, err := s.Products.ListOwnEntries(ctx, getViewer(ctx), request.Params.Cursor)
	items := lo.Map(page.Items, func(item product.Entry, _ int) openapi.IndustryEntry { return convertIndustryEntry(item) })
	return openapi.ListMyIndustryEntries200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) GetProduct(ctx context.Context, request openapi.GetProductRequestObject) (openapi.GetProductResponseObject, error) {
	detail, err := s.Products.GetProduct(ctx, getViewer(ctx), request.ID)
	return openapi.GetProduct200JSONResponse(convertProduct(detail)), err
}

func (s *Server) CreateProduct(
	ctx context.Context, request openapi.CreateProductRequestObject,
) (openapi.CreateProductResponseObject, error) {
	detail, err := s.Products.CreateProduct(ctx, getViewer(ctx), convertProductInput(*request.Body))
	return openapi.CreateProduct201JSONResponse(convertProduct(detail)), err
}

func (s *Server) UpdateProduct(
	ctx context.Context, request openapi.UpdateProductRequestObject,
) (openapi.UpdateProductResponseObject, error) {
	body := request.Body
	detail, err := s.Products.UpdateProduct(ctx, getViewer(ctx), request.ID, body.ContentVersion, convertProductInput(openapi.ProductInput{
		ListingID: body.ListingID, Name: body.Name, Description: body.Description, ImageUrls: body.ImageUrls,
		PriceMinFen: body.PriceMinFen, PriceMaxFen: body.PriceMaxFen,
	}))
	return openapi.UpdateProduct200JSONResponse(convertProduct(detail)), err
}

func (s *Server) DeleteProduct(
	ctx context.Context, request openapi.DeleteProductRequestObject,
) (openapi.DeleteProductResponseObject, error) {
	return openapi.DeleteProduct204Response{}, s.Products.DeleteProduct(ctx, getViewer(ctx), request.ID)
}

func (s *Server) CloseProduct(ctx context.Context, request openapi.CloseProductRequestObject) (openapi.CloseProductResponseObject, error) {
	detail, err := s.Products.CloseProduct(ctx, getViewer(ctx), request.ID)
	return openapi.CloseProduct200JSONResponse(convertProduct(detail)), err
}

func (s *Server) ReopenProduct(
	ctx context.Context, request openapi.ReopenProductRequestObject,
) (openapi.ReopenProductResponseObject, error) {
	detail, err := s.Products.ReopenProduct(ctx, getViewer(ctx), request.ID)
	return openapi.ReopenProduct200JSONResponse(convertProduct(detail)), err
}

func convertProductInput(body openapi.ProductInput) product.Input {
	return product.Input{
		ListingID:   body.ListingID,
		Name:        body.Name,
		Description: lo.FromPtr(body.Description),
		ImageURLs:   lo.FromPtr(body.ImageUrls),
		PriceMinFen: body.PriceMinFen,
		PriceMaxFen: body.PriceMaxFen,
	}
}

func convertProduct(detail product.Detail) openapi.Product {
	return openapi.Product{
		ID:             detail.ID,
		OwnerID:        detail.OwnerID,
		Owner:          openapi.PublicUser{ID: detail.OwnerID, Nickname: detail.OwnerNickname, AvatarURL: detail.OwnerAvatarURL},
		ListingID:      detail.ListingID,
		Entry:          convertIndustryEntry(detail.Entry),
		Name:           detail.Name,
		Description:    detail.Description,
		ImageUrls:      detail.ImageURLs,
		PriceMinFen:    detail.PriceMinFen,
		PriceMaxFen:    detail.PriceMaxFen,
		Status:         openapi.ContentStatus(detail.Status),
		RejectReason:   detail.RejectReason,
		ContentVersion: detail.ContentVersion,
		SubmittedAt:    detail.SubmittedAt,
		TakenDownAt:    detail.TakenDownAt,
		CreatedAt:      detail.CreatedAt,
	}
}

func convertIndustryEntry(entry product.Entry) openapi.IndustryEntry {
	return openapi.IndustryEntry{ID: entry.ID, Title: entry.Title, CoverURL: entry.CoverURL, IsPublic: entry.IsPublic}
}
