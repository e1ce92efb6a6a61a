package httpapi

import (
	"context"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/openapi"
)

func (s *Server) RequestSignInCode(
	ctx context.Context, request openapi.RequestSignInCodeRequestObject,
) (openapi.RequestSignInCodeResponseObject, error) {
	delivery, err := s.Accounts.RequestSignInCode(ctx, request.Body.Phone, getClientIP(ctx))
	return openapi.RequestSignInCode200JSONResponse(convertCodeDelivery(delivery)), err
}

func (s *Server) VerifySignInCode(
	ctx context.Context, request openapi.VerifySignInCodeRequestObject,
) (openapi.VerifySignInCodeResponseObject, error) {
	result, err := s.Accounts.SignIn(ctx, request.Body.Phone, request.Body.Code)
	return openapi.VerifySignInCode200JSONResponse{Token: result.Token, User: convertAccount(result.Account), Restored: result.IsRestored}, err
}

func (s *Server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Accounts.SignOut(ctx, getViewer(ctx))
}

func convertCodeDelivery(delivery account.CodeDelivery) openapi.CodeDelivery {
	return openapi.CodeDelivery{
		ResendAfterSeconds: int(delivery.ResendInterval.Seconds()),
		ExpiresInSeconds:   int(delivery.Lifetime.Seconds()),
	}
}
