package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/openapi"
)

func (s *Server) SearchUsers(
	ctx context.Context, request openapi.SearchUsersRequestObject,
) (openapi.SearchUsersResponseObject, error) {
	params := request.Params
	filter := moderation.UserFilter{Query: lo.FromPtr(params.Q), Role: model.Role(lo.FromPtr(params.Role)), IsSuspended: params.Suspended}
	page, err := s.Moderation.SearchUsers(ctx, filter, params.Cursor)
	items := lo.Map(page.Items, func(user model.ManagedUser, _ int) openapi.ManagedUser { return convertManagedUser(user) })
	return openapi.SearchUsers200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) GetManagedUser(
	ctx context.Context, request openapi.GetManagedUserRequestObject,
) (openapi.GetManagedUserResponseObject, error) {
	user, err := s.Moderation.GetUser(ctx, request.ID)
	return openapi.GetManagedUser200JSONResponse(convertManagedUser(user)), err
}

func (s *Server) ListUserContent(
	ctx context.Context, request openapi.ListUserContentRequestObject,
) (openapi.ListUserContentResponseObject, error) {
	page, err := s.Moderation.ListUserContent(ctx, request.ID, request.Params.Cursor)
	return openapi.ListUserContent200JSONResponse(convertModerationTargetPage(page)), err
}

func (s *Server) GrantRole(
	ctx context.Context, request openapi.GrantRoleRequestObject,
) (openapi.GrantRoleResponseObject, error) {
	user, err := s.Moderation.GrantRole(ctx, getViewer(ctx).ID, request.ID, model.Role(request.Role))
	return openapi.GrantRole200JSONResponse(convertManagedUser(user)), err
}

func (s *Server) RevokeRole(
	ctx context.Context, request openapi.RevokeRoleRequestObject,
) (openapi.RevokeRoleResponseObject, error) {
	user, err := s.Moderation.RevokeRole(ctx, getViewer(ctx).ID, request.ID, model.Role(request.Role))
	return openapi.RevokeRole200JSONResponse(convertManagedUser(user)), err
}

func (s *Server) SuspendUser(
	ctx context.Context, request openapi.SuspendUserRequestObject,
) (openapi.SuspendUserResponseObject, error) {
	user, err := s.Moderation.SuspendUser(ctx, getViewer(ctx).ID, request.ID, request.Body.Reason)
	return openapi.SuspendUser200JSONResponse(convertManagedUser(user)), err
}

func (s *Server) LiftSuspension(
	ctx context.Context, request openapi.LiftSuspensionRequestObject,
) (openapi.LiftSuspensionResponseObject, error) {
	user, err := s.Moderation.LiftSuspension(ctx, getViewer(ctx).ID, request.ID)
	return openapi.LiftSuspension200JSONResponse(convertManagedUser(user)), err
}

func (s *Server) ResetProfile(
	ctx context.Context, request openapi.ResetProfileRequestObject,
) (openapi.ResetProfileResponseObject, error) {
	user, err := s.Moderation.ResetProfile(ctx, getViewer(ctx).ID, request.ID, request.Body.Reason)
	return openapi.ResetProfile200JSONResponse(convertManagedUser(user)), err
}
