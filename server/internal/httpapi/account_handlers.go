package httpapi

import (
	"context"
	"encoding/json"

	"github.com/samber/lo"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
	"zhenhao/server/internal/terms"
)

func (s *Server) GetTerms(context.Context, openapi.GetTermsRequestObject) (openapi.GetTermsResponseObject, error) {
	var response openapi.GetTerms200JSONResponse
	err := json.Unmarshal(terms.JSON, &response)
	return response, err
}

func (s *Server) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	current, err := s.Accounts.GetAccount(ctx, getViewer(ctx).ID)
	return openapi.GetAccount200JSONResponse(convertAccount(current)), err
}

func (s *Server) AcceptTerms(ctx context.Context, request openapi.AcceptTermsRequestObject) (openapi.AcceptTermsResponseObject, error) {
	updated, err := s.Accounts.AcceptTerms(ctx, getViewer(ctx).ID, request.Body.TermsVersion)
	return openapi.AcceptTerms200JSONResponse(convertAccount(updated)), err
}

func (s *Server) UpdateProfile(
	ctx context.Context, request openapi.UpdateProfileRequestObject,
) (openapi.UpdateProfileResponseObject, error) {
	updated, err := s.Accounts.SubmitProfile(ctx, getViewer(ctx).ID, request.Body.Nickname, request.Body.AvatarURL)
	return openapi.UpdateProfile200JSONResponse(convertAccount(updated)), err
}

func (s *Server) WithdrawProfileChange(
	ctx context.Context, _ openapi.WithdrawProfileChangeRequestObject,
) (openapi.WithdrawProfileChangeResponseObject, error) {
	updated, err := s.Accounts.WithdrawProfileChange(ctx, getViewer(ctx).ID)
	return openapi.WithdrawProfileChange200JSONResponse(convertAccount(updated)), err
}

func (s *Server) ListBlockedUsers(
	ctx context.Context, request openapi.ListBlockedUsersRequestObject,
) (openapi.ListBlockedUsersResponseObject, error) {
	page, err := s.Accounts.ListBlockedUsers(ctx, getViewer(ctx).ID, request.Params.Cursor)
	items := lo.Map(page.Items, func(user account.BlockedUser, _ int) openapi.BlockedUser {
		return openapi.BlockedUser{
			User:      openapi.PublicUser{ID: user.ID, Nickname: user.Nickname, AvatarURL: user.AvatarURL},
			BlockedAt: user.BlockedAt,
		}
	})
	return openapi.ListBlockedUsers200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) BlockUser(ctx context.Context, request openapi.BlockUserRequestObject) (openapi.BlockUserResponseObject, error) {
	return openapi.BlockUser204Response{}, s.Accounts.BlockUser(ctx, getViewer(ctx).ID, request.UserID)
}

func (s *Server) UnblockUser(ctx context.Context, request openapi.UnblockUserRequestObject) (openapi.UnblockUserResponseObject, error) {
	return openapi.UnblockUser204Response{}, s.Accounts.UnblockUser(ctx, getViewer(ctx).ID, request.UserID)
}

func (s *Server) SignOutOtherDevices(
	ctx context.Context, _ openapi.SignOutOtherDevicesRequestObject,
) (openapi.SignOutOtherDevicesResponseObject, error) {
	sessionCount, err := s.Accounts.SignOutOtherDevices(ctx, getViewer(ctx))
	return openapi.SignOutOtherDevices200JSONResponse{EndedSessionCount: sessionCount}, err
}

func (s *Server) RequestPhoneChangeCodes(
	ctx context.Context, request openapi.RequestPhoneChangeCodesRequestObject,
) (openapi.RequestPhoneChangeCodesResponseObject, error) {
	delivery, err := s.Accounts.RequestPhoneChangeCodes(ctx, getViewer(ctx).ID, request.Body.NewPhone, getClientIP(ctx))
	return openapi.RequestPhoneChangeCodes200JSONResponse(convertCodeDelivery(delivery)), err
}

func (s *Server) ChangePhone(ctx context.Context, request openapi.ChangePhoneRequestObject) (openapi.ChangePhoneResponseObject, error) {
	updated, err := s.Accounts.ChangePhone(ctx, getViewer(ctx), account.PhoneChange{
		NewPhone:         request.Body.NewPhone,
		CurrentPhoneCode: request.Body.CurrentPhoneCode,
		NewPhoneCode:     request.Body.NewPhoneCode,
	})
	return openapi.ChangePhone200JSONResponse(convertAccount(updated)), err
}

func (s *Server) ExportAccountData(
	ctx context.Context, _ openapi.ExportAccountDataRequestObject,
) (openapi.ExportAccountDataResponseObject, error) {
	export, err := s.Accounts.ExportData(ctx, getViewer(ctx).ID)
	return openapi.ExportAccountData200JSONResponse{ExportedAt: export.ExportedAt, Sections: export.Sections}, err
}

func (s *Server) GetDeletionPreview(
	ctx context.Context, _ openapi.GetDeletionPreviewRequestObject,
) (openapi.GetDeletionPreviewResponseObject, error) {
	openOrders, err := s.Orders.PreviewAccountDeletion(ctx, getViewer(ctx).ID)
	items := lo.Map(openOrders, func(open order.DeletionPreview, _ int) openapi.DeletionOpenOrder {
		return openapi.DeletionOpenOrder{
			ID:        open.ID,
			StoreName: open.StoreName,
			TotalFen:  open.TotalFen,
			Party:     openapi.DeletionOrderParty(open.Party),
			Effect:    openapi.DeletionOrderEffect(open.Effect),
			CreatedAt: open.CreatedAt,
		}
	})
	return openapi.GetDeletionPreview200JSONResponse{GracePeriodDays: account.GracePeriodDays, OpenOrders: items}, err
}

func (s *Server) RequestAccountDeletion(
	ctx context.Context, _ openapi.RequestAccountDeletionRequestObject,
) (openapi.RequestAccountDeletionResponseObject, error) {
	purgeAt, err := s.Accounts.RequestDeletion(ctx, getViewer(ctx))
	return openapi.RequestAccountDeletion200JSONResponse{PurgeAt: purgeAt}, err
}

func convertAccount(source account.Account) openapi.Account {
	converted := openapi.Account{
		ID:               source.ID,
		Phone:            source.Phone,
		Nickname:         source.Nickname,
		AvatarURL:        source.AvatarURL,
		Roles:            lo.Map(source.Roles, func(role string, _ int) openapi.Role { return openapi.Role(role) }),
		TermsVersion:     source.TermsVersion,
		TermsAcceptedAt:  source.TermsAcceptedAt,
		AiConsentAt:      source.AIConsentAt,
		SuspendedAt:      source.SuspendedAt,
		SuspensionReason: source.SuspensionReason,
		BlockedUserIds:   source.BlockedUserIDs,
		CreatedAt:        source.CreatedAt,
	}
	if change := source.ProfileChange; change != nil {
		converted.ProfileChange = &openapi.ProfileChange{
			ID:             change.ID,
			Nickname:       change.Nickname,
			AvatarURL:      change.AvatarURL,
			Status:         openapi.ContentStatus(change.Status),
			RejectReason:   change.RejectReason,
			ContentVersion: change.ContentVersion,
			SubmittedAt:    change.SubmittedAt,
		}
	}
	return converted
}
