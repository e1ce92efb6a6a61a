package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/address"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) ListAddresses(ctx context.Context, _ openapi.ListAddressesRequestObject) (openapi.ListAddressesResponseObject, error) {
	addresses, err := s.Addresses.ListAddresses(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	items := lo.Map(addresses, func(row model.Address, _ int) openapi.Address { return convertAddress(row) })
	return openapi.ListAddresses200JSONResponse{Items: items}, nil
}

func (s *Server) CreateAddress(
	ctx context.Context, request openapi.CreateAddressRequestObject,
) (openapi.CreateAddressResponseObject, error) {
	created, err := s.Addresses.CreateAddress(ctx, getViewer(ctx), convertAddressInput(request.Body))
	return openapi.CreateAddress201JSONResponse(convertAddress(created)), err
}

func (s *Server) UpdateAddress(
	ctx context.Context, request openapi.UpdateAddressRequestObject,
) (openapi.UpdateAddressResponseObject, error) {
	updated, err := s.Addresses.UpdateAddress(ctx, getViewer(ctx), request.ID, convertAddressInput(request.Body))
	return openapi.UpdateAddress200JSONResponse(convertAddress(updated)), err
}

func (s *Server) DeleteAddress(
	ctx context.Context, request openapi.DeleteAddressRequestObject,
) (openapi.DeleteAddressResponseObject, error) {
	if err := s.Addresses.DeleteAddress(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteAddress204Response{}, nil
}

func convertAddressInput(body *openapi.AddressInput) address.Input {
	return address.Input{ContactName: body.ContactName, Phone: body.Phone, Detail: body.Detail, Lat: body.Lat, Lng: body.Lng}
}

func convertAddress(row model.Address) openapi.Address {
	return openapi.Address{
		ID:          row.ID,
		UserID:      row.UserID,
		ContactName: row.ContactName,
		Phone:       row.Phone,
		Detail:      row.Detail,
		Lat:         row.Lat,
		Lng:         row.Lng,
	}
}
